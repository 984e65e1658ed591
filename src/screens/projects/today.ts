import { startToday } from '@/commands/days';
import { reportOverLimit } from '@/components/actions';
import type { Day } from '@/domain/records/schemas';
import { dayName } from '@/domain/records/wording';
import { todayAfter } from '@/domain/slate/today';
import { logbook } from '@/store/launch';

/** What the way from a day that has wrapped to today's is called. */
export function todayTitle(wrapped: Day, days: readonly Day[], now: number): string {
  const today = todayAfter(wrapped, days, now);
  return today ? `Go to today, ${dayName(today)}` : 'Start today’s day';
}

/** Today's day, added if there is none, and loaded. */
export async function loadToday(wrapped: Day): Promise<Day | undefined> {
  try {
    const today = startToday(logbook(), wrapped);
    if (today) await logbook().loadDays([today.id]);
    return today;
  } catch (error) {
    return reportOverLimit(error);
  }
}
