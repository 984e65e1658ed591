import { idsOf } from '../records/aliases';
import { groupBy } from '../records/change';
import { dayLabelKey, DayLabels } from '../records/day-labels';
import { withEdits, type Author } from '../records/edits';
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

/** The days of one project that must change their suffix so that no two have one name. A newcomer gives way. */
export function settleLabels(days: readonly Day[], isNewcomer: (day: Day) => boolean, author: Author): Day[] {
  const labels = new DayLabels(days);
  const renamed = (day: Day): Day => withEdits(labels.claim(day), ['daySuffix'], author);
  return [...groupBy(days, dayLabelKey).values()].flatMap((group) => {
    const residents = group.filter((day) => !isNewcomer(day)).sort(olderFirst);
    const [oldest, ...others] = [...residents, ...group.filter(isNewcomer)];
    // Two devices that each made the other's day "1b" end with both on "1b". The older then goes back to "1".
    const unsuffixed = { ...oldest!, daySuffix: '' };
    const haveCrossed = residents.length > 1 && labels.isFree(unsuffixed);
    return (haveCrossed ? [unsuffixed, ...others.slice(1)] : others).map(renamed);
  });
}
