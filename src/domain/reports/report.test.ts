import { Device } from '@testing/device';
import { plainDay, plainFile, plainTake } from '@testing/files';

import { exportName } from '../transfer/bundle';

const days = [
  plainDay('d2', 2, [plainTake('t6', '3', 1, 'bad', '')], {
    date: '2025-06-11',
    daySuffix: 'b',
    unit: 'Second unit',
  }),
  plainDay('d1', 1, [
    plainTake('t1', '14A', 3, 'circle', 'A001C042', { shot: '2', notes: 'Door\r\non cue\u2028* Sc 9' }),
    plainTake('t2', '10', 1, 'good', 'A001C043'),
    plainTake('t3', '14', 1, 'bad', 'A001C044'),
    plainTake('t4', '2', 1, 'circle', 'A001C045'),
    plainTake('t5', '14a', 2, 'bad', 'A001C046', { shot: '2' }),
  ]),
];

test('a day’s report groups takes in natural order, one line each, with circles starred', async () => {
  const phone = await Device.start();
  await phone.import(plainFile(days, { productionTitle: 'The Harbour' }));
  expect(await phone.export('d1', 'report')).toBe(`The Harbour

Day 1 — Tuesday 10 June 2025

* Sc 2 — T1 — CIRCLE — A001C045

Sc 10 — T1 — GOOD — A001C043

Sc 14 — T1 — BAD — A001C044

Sc 14a / 2 — T2 — BAD — A001C046
* Sc 14A / 2 — T3 — CIRCLE — A001C042 — Door on cue * Sc 9

Totals: Good 1, Bad 2, Circle 2
`);
});

test('a project’s report falls back on its name, and totals each day and the whole', async () => {
  const phone = await Device.start();
  await phone.import(plainFile(days));
  const report = await phone.export(undefined, 'report');
  expect(report).toMatch(/^Harbour Lights\n\nDay 1 /);
  expect(report.slice(report.indexOf('Day 1 totals'))).toBe(`Day 1 totals: Good 1, Bad 2, Circle 2

Day 2b — Wednesday 11 June 2025 — Second unit

Sc 3 — T1 — BAD

Day 2b totals: Good 0, Bad 1, Circle 0

Project totals: Good 1, Bad 3, Circle 2
`);
});

test.each([
  ['Night/Swim [v2]', 'Night Swim v2'],
  ['夜の水泳', '夜の水泳'],
  ['../..|?*', 'Project'],
  ['NUL', 'NUL project'],
  ['100% \u202efdp.exe', '100 fdp exe'],
  ['𠮷'.repeat(80), '𠮷'.repeat(48)],
])('the file of %j is named %s', (name, stem) => {
  expect(exportName({ project: { name }, days: [], wholeProject: true })).toBe(stem);
});
