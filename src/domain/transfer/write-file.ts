import { toStamp } from '../records/stamps';
import type { Bundle } from './bundle';
import { FORMAT_VERSION } from './file-schema';

function withoutUnset(record: object): object {
  const kept: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(record)) if (value !== null) kept[key] = value;
  return kept;
}

export function writeProjectFile({ project, days }: Bundle, deviceId: string, now: number): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    exportedAt: toStamp(now),
    deviceId,
    project: withoutUnset(project),
    days: days.map(({ day, takes }) => ({ ...withoutUnset(day), takes: takes.map(withoutUnset) })),
  });
}
