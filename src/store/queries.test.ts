import { Device } from '@testing/device';

import { setCounter, startCard } from '@/domain/slate/slate';

import {
  selectCameraHasRolled,
  selectClashesElsewhere,
  selectLibrary,
  selectOtherDays,
  selectTakes,
} from './queries';

const FIRST = { prefix: 'C', number: 1, padding: 4 };

test('look-ups see the project’s other days, and no other project', async () => {
  const phone = await Device.shooting();
  const { dayId } = phone.log();
  phone.log();
  const lookUp = (label) =>
    phone.book.query((db) => selectOtherDays(db, { ...phone.slate.day, label, card: 1 }));
  expect(await lookUp('C0002')).toEqual({ highestTake: 0, labelUse: null });

  await phone.book.openDay(phone.addDay().id);
  expect(await lookUp('c0002')).toEqual({ highestTake: 2, labelUse: { dayId, card: 1 } });
  phone.act((slate, now) => setCounter(slate, FIRST, now));
  const clash = phone.log();
  phone.act((slate, now) => startCard(slate, FIRST, now));
  phone.log();
  expect(await phone.book.query((db) => selectClashesElsewhere(db, phone.project.id, clash.dayId))).toEqual([
    clash.id,
  ]);

  await phone.book.openDay(phone.addDay(phone.addProject('Other')).id);
  expect(await lookUp('C0002')).toEqual({ highestTake: 0, labelUse: null });
  expect(await phone.book.query((db) => selectCameraHasRolled(db, phone.slate.day))).toBe(false);
});

test('a launch reads no takes, and no screen’s query reads them without an index', async () => {
  const phone = await Device.shooting();
  await phone.book.flush();
  const steps = [];
  const explaining = {
    getFirstAsync: async (sql, ...params) =>
      void steps.push(...phone.db.rows(`EXPLAIN QUERY PLAN ${sql}`, params).map(({ detail }) => detail)),
  };
  const { day } = phone.slate;
  await selectLibrary(explaining);
  expect(steps.filter((step) => /\btakes\b/.test(step))).toEqual([]);
  await selectTakes(explaining, 'dayId', [day.id]);
  await selectTakes(explaining, 'id', ['t']);
  await selectOtherDays(explaining, { ...day, label: 'C1', card: 1 });
  await selectCameraHasRolled(explaining, day);
  await selectClashesElsewhere(explaining, day.projectId, day.id);
  const onTakes = steps.filter((step) => /^(SCAN|SEARCH) (takes|own)\b/.test(step));
  expect(onTakes).toHaveLength(7);
  expect(onTakes.filter((step) => !/^SEARCH .* INDEX/.test(step))).toEqual([]);
});
