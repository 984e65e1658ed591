import { LIMITS } from './fields';
import type { Day, Project } from './schemas';

/** The record, known by these ids as well. It is returned as it is if it had them all. */
export function withAliases<T extends Project | Day>(record: T, ids: readonly string[]): T {
  const aliases = [...new Set([...record.aliases, ...ids])]
    .filter((id) => id !== record.id)
    .slice(0, LIMITS.aliases);
  return aliases.length === record.aliases.length ? record : { ...record, aliases };
}

/** Its own id first. */
export function idsOf({ id, aliases }: Project | Day): string[] {
  return [id, ...aliases];
}
