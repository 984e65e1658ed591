// Find's results as one flat list, and the words under each setup's name.
import type { Day } from '../records/schemas';
import { counted, dayName, listed } from '../records/wording';
import type { Take } from '../slate/takes';
import type { Found } from './search';
import { isCircled, type SetupLog } from './setup-logs';
import { knownTime } from './times';

/** A setup's heading, or with `take` one of the takes under it. */
export interface FindRow {
  setup: SetupLog;
  take?: Take;
  endsCard: boolean;
}

export function findRows(found: readonly Found[]): FindRow[] {
  const rows: FindRow[] = [];
  for (const { setup, takes } of found) {
    rows.push({ setup, endsCard: false });
    takes.forEach((take, at) => rows.push({ setup, take, endsCard: at === takes.length - 1 }));
  }
  return rows;
}

/** "Days 1 and 3 · 3 takes · circled T3". */
export function setupFacts({ takes }: SetupLog, days: ReadonlyMap<string, Day>): string {
  const shotOn = [...new Set(takes.map(({ dayId }) => dayId))].flatMap((id) => days.get(id) ?? []);
  const numbers = listed(shotOn.map(({ dayNumber, daySuffix }) => dayNumber + daySuffix));
  const circles = takes.filter(isCircled).map(({ takeNumber }) => `T${takeNumber}`);
  return [
    `${shotOn.length > 1 ? 'Days' : 'Day'} ${numbers}`,
    counted(takes.length, 'take'),
    ...(circles.length > 0 ? [`circled ${circles.join(', ')}`] : []),
  ].join(' · ');
}

/** "09:12", or "Day 1, 09:12" where the setup was shot on several days. */
export function takeMoment(take: Take, { takes }: SetupLog, days: ReadonlyMap<string, Day>): string {
  const day = takes[0]?.dayId === takes.at(-1)?.dayId ? undefined : days.get(take.dayId);
  return [day && dayName(day), knownTime(take)].filter(Boolean).join(', ');
}
