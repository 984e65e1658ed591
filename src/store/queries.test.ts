import { Device } from '@testing/device';

import { selectClips, selectDaysHolding, selectLibrary } from './queries';

test('a launch reads no takes, and no other query reads them without an index', async () => {
  const phone = await Device.shooting();
  await phone.book.flush();
  const steps = [];
  const explaining = {
    getFirstAsync: async (sql, ...params) =>
      void steps.push(...phone.db.rows(`EXPLAIN QUERY PLAN ${sql}`, params).map(({ detail }) => detail)),
  };
  await selectLibrary(explaining);
  expect(steps.filter((step) => /\btakes\b/.test(step))).toEqual([]);
  await selectClips(explaining, [phone.dayId]);
  await selectDaysHolding(explaining, ['t']);
  const onTakes = steps.filter((step) => /^(SCAN|SEARCH) takes\b/.test(step));
  expect(onTakes).toHaveLength(2);
  expect(onTakes.filter((step) => !/^SEARCH .* INDEX/.test(step))).toEqual([]);
});
