import { createDay, editDay, suggestDay, type DayDetails, type NewDay } from '@/domain/records/days';
import { deletedDay } from '@/domain/records/removals';
import type { Day, Project } from '@/domain/records/schemas';
import { calendarDate } from '@/domain/records/wording';
import { clipsIn, EMPTY_LOG } from '@/domain/slate/day-log';
import { holdSlates } from '@/domain/slate/following';
import { lateTakes, moveLateChange, todayAfter } from '@/domain/slate/today';
import { daysOf } from '@/store/library';
import type { Logbook } from '@/store/logbook';

import type { Command } from './command';
import { transactReversibly, type Reversal } from './reversal';

export function addDay(book: Logbook, projectId: string, details: NewDay): Day {
  const { newId, now } = book.context();
  const day = createDay(newId(), projectId, daysOf(book.state.days, projectId), details, now);
  book.commit({ days: [day] });
  return day;
}

/** What Add Day proposes. Without `unit`, it is that of the day last logged on this device. */
export function proposedDay(book: Logbook, project: Project, unit?: string): NewDay {
  const today = calendarDate(new Date(book.now()));
  return suggestDay(project, daysOf(book.state.days, project.id), book.state.settings, today, unit);
}

export function changeDay(edit: Partial<DayDetails>): Command {
  return ({ day, days }) => ({ name: 'Edit day', change: { days: [editDay(day, days, edit)] } });
}

/** Today's day of the unit that shot `after`. It is added if there is none. */
export function startToday(book: Logbook, after: Day): Day | undefined {
  const project = book.held.project(after.projectId);
  const held = todayAfter(after, daysOf(book.state.days, after.projectId), book.now());
  return held ?? (project && addDay(book, project.id, proposedDay(book, project, after.unit ?? '')));
}

/** Moves the takes that were logged today on a day that had wrapped. Today's day must be loaded. */
export function moveLateTakes(todayId: string): Command {
  return (slate, { now }) => {
    const today = slate.days.find(({ id }) => id === todayId);
    const late = lateTakes(slate, now);
    return today && late.length > 0
      ? { name: 'Move takes', change: moveLateChange(slate, today, late) }
      : undefined;
  };
}

/** The day's project, with what it needs to keep a file from bringing the day back unasked. */
function rememberingDeleted({ held, state }: Logbook, dayId: string): Project[] {
  const day = held.day(dayId);
  const project = day && held.project(day.projectId);
  if (!project) return [];
  const deleted = deletedDay(day, clipsIn(state.logs.get(dayId) ?? EMPTY_LOG));
  return [{ ...project, deletedDays: [...project.deletedDays, deleted] }];
}

/** Every other day's slate stays as it is. */
export async function deleteDay(book: Logbook, { id, projectId }: Day): Promise<Reversal> {
  await book.loadDays([id]);
  return transactReversibly(book, () => {
    const days = daysOf(book.state.days, projectId);
    return {
      projects: rememberingDeleted(book, id),
      deletedDays: [id],
      days: holdSlates(
        [days],
        days.filter((day) => day.id !== id),
      ),
    };
  });
}
