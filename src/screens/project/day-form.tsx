import { useState, type ReactElement } from 'react';

import { Card } from '@/components/card';
import { confirm } from '@/components/dialog';
import { FormField, useAutosaveForm, useCreateForm, type Form } from '@/components/form';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { createDay, editDay, suggestDay, type DayDetails, type NewDay } from '@/domain/records/days';
import { dayForm, newDayForm } from '@/domain/records/forms';
import type { Day, Project } from '@/domain/records/schemas';
import { calendarDate, counted, dayName } from '@/domain/records/wording';
import { newId } from '@/platform/ids';
import { logbook } from '@/store/launch';
import { daysOf } from '@/store/library';
import { takeCount } from '@/store/summaries';
import { flushTyping } from '@/store/typing';

function DayFields({
  form,
  children,
}: {
  form: Form<keyof DayDetails>;
  children?: ReactElement;
}): ReactElement {
  return (
    <Card>
      <FormField form={form} name="date" label="Date" kind="date" />
      <FormField form={form} name="dayNumber" label="Day number" kind="number" />
      <FormField form={form} name="unit" label="Unit" />
      {children}
    </Card>
  );
}

function suggestedTexts(project: Project): Record<keyof NewDay, string> {
  const { days, settings } = logbook().state;
  const day = suggestDay(project, daysOf(days, project.id), settings, calendarDate(new Date()));
  return { ...day, dayNumber: String(day.dayNumber) };
}

function addDay(projectId: string, details: NewDay): void {
  const days = daysOf(logbook().state.days, projectId);
  logbook().commit({ days: [createDay(newId(), projectId, days, details, Date.now())] });
}

export function NewDayPanel({ project, onClose }: { project: Project; onClose: () => void }): ReactElement {
  const [suggested] = useState(() => suggestedTexts(project));
  const form = useCreateForm(newDayForm, suggested, (details) => addDay(project.id, details), onClose);
  return (
    <Panel title="New day" onClose={form.cancel} onSave={form.save}>
      <DayFields form={form}>
        <FormField form={form} name="camera" label="Camera" kind="code" />
      </DayFields>
    </Panel>
  );
}

function saveDay(original: Day, edit: Partial<DayDetails>): void {
  const { days } = logbook().state;
  const day = days.get(original.id);
  if (day)
    logbook().commit({ days: [editDay(day, daysOf(days, day.projectId), edit, Date.now(), original)] });
}

async function deleteDay(dayId: string): Promise<boolean> {
  flushTyping();
  const { days, stats } = logbook().state;
  const day = days.get(dayId);
  if (!day) return true;
  const message = `This deletes the day and its ${counted(takeCount(stats, [day]), 'take')}. It can’t be undone.`;
  const confirmed = await confirm({ title: `Delete ${dayName(day)}?`, message, action: 'Delete' });
  if (confirmed) logbook().commit({ removedDays: [dayId] });
  return confirmed;
}

/** `original` is the day as it was when the panel opened. */
export function EditDayPanel({ original, onClose }: { original: Day; onClose: () => void }): ReactElement {
  const texts = { date: original.date, dayNumber: String(original.dayNumber), unit: original.unit ?? '' };
  const form = useAutosaveForm(dayForm, texts, (edit) => saveDay(original, edit));
  return (
    <Panel title="Edit day" recordId={original.id} onClose={() => form.finish(onClose)}>
      <DayFields form={form} />
      <Card>
        <Row
          title="Delete"
          icon="trash-can-outline"
          ink="destructive"
          onPress={() => void deleteDay(original.id).then((gone) => gone && onClose())}
        />
      </Card>
    </Panel>
  );
}
