import { idsOf } from '../records/aliases';
import { groupBy } from '../records/change';
import { dayLabelKey, DayLabels } from '../records/day-labels';
import { DAY_FIELDS } from '../records/edited-fields';
import { amended, type Author } from '../records/edits';
import { compareText } from '../records/order';
import type { Day } from '../records/schemas';
import { unitKey } from '../slate/following';

/** By what every device knows of a day, so that all settle a clash the same way. */
function olderFirst(a: Day, b: Day): number {
  const firstId = (day: Day): string => idsOf(day).sort()[0]!;
  return (
    compareText(a.createdAt, b.createdAt) ||
    compareText(unitKey(a), unitKey(b)) ||
    compareText(firstId(a), firstId(b))
  );
}

/**
 * The days of one project that must change their suffix so that no two have one name. A newcomer gives way.
 * Two devices that each made the other's day "1b" end with both on "1b", and then the older goes back to "1".
 */
export function settleLabels(days: readonly Day[], isNewcomer: (day: Day) => boolean, author: Author): Day[] {
  const groups = groupBy(days, dayLabelKey);
  if (groups.size === days.length) return [];
  const labels = new DayLabels(days);
  return [...groups.values()].flatMap((group) => {
    const residents = group.filter((day) => !isNewcomer(day)).sort(olderFirst);
    const [first, ...others] = [...residents, ...group.filter(isNewcomer)];
    const unsuffixed = { ...first!, daySuffix: '' };
    const moves =
      residents.length > 1 && labels.isFree(unsuffixed)
        ? [[first!, unsuffixed] as const, ...others.slice(1).map((day) => [day, day] as const)]
        : others.map((day) => [day, day] as const);
    return moves.map(([day, wanted]) => amended(DAY_FIELDS, day, labels.claim(wanted), author));
  });
}
