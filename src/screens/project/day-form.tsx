import { useRef, useState, type ReactElement } from 'react';

import { addDay, changeDay, deleteDay, proposedDay } from '@/commands/days';
import { actReversibly, useFormSteps } from '@/components/actions';
import { Card } from '@/components/card';
import { confirm } from '@/components/dialog';
import { FormField, useAutosaveForm, useCreateForm, type Form } from '@/components/form';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import type { DayLabel } from '@/domain/records/day-labels';
import { dayForm, newDayForm } from '@/domain/records/forms';
import type { Day, Project } from '@/domain/records/schemas';
import { counted, dayName } from '@/domain/records/wording';
import { logbook } from '@/store/launch';
import { flushTyping } from '@/store/typing';

function DayFields({
  form,
  children,
}: {
  form: Form<keyof typeof dayForm.shape>;
  children?: ReactElement;
}): ReactElement {
  return (
    <Card>
      <FormField form={form} name="date" label="Date" kind="date" />
      <FormField form={form} name="dayNumber" label="Day number" kind="code" />
      <FormField form={form} name="unit" label="Unit" />
      {children}
    </Card>
  );
}

function labelTexts({ date, dayNumber, daySuffix }: DayLabel): { date: string; dayNumber: string } {
  return { date, dayNumber: `${dayNumber}${daySuffix}` };
}

export function NewDayPanel({ project, onClose }: { project: Project; onClose: () => void }): ReactElement {
  const [proposed] = useState(() => proposedDay(logbook(), project));
  const form = useCreateForm(
    newDayForm,
    { ...labelTexts(proposed), unit: proposed.unit, camera: proposed.camera },
    ({ dayNumber, ...details }) => addDay(logbook(), project.id, { ...details, ...dayNumber }),
    onClose,
  );
  return (
    <Panel title="New day" onClose={form.cancel} onSave={form.save}>
      <DayFields form={form}>
        <FormField form={form} name="camera" label="Camera" kind="code" />
      </DayFields>
    </Panel>
  );
}

async function askToDelete(dayId: string): Promise<boolean> {
  flushTyping();
  const day = logbook().held.day(dayId);
  if (!day) return true;
  const message = `This deletes the day and its ${counted(day.figures.takeCount, 'take')}.`;
  if (!(await confirm({ title: `Delete ${dayName(day)}?`, message, action: 'Delete' }))) return false;
  return actReversibly('Deleting', () => deleteDay(logbook(), day), `${dayName(day)} deleted`);
}

/** `original` is the day as it was when the panel opened. */
export function EditDayPanel({ original, onClose }: { original: Day; onClose: () => void }): ReactElement {
  const steps = useFormSteps(original.id);
  // The number goes with every save, so that a suffix given for a passing date does not stay.
  const number = useRef({ dayNumber: original.dayNumber, daySuffix: original.daySuffix });
  const form = useAutosaveForm(
    dayForm,
    { ...labelTexts(original), unit: original.unit ?? '' },
    ({ dayNumber, ...edit }) => {
      number.current = dayNumber ?? number.current;
      void steps.act(changeDay({ ...edit, ...number.current }));
    },
    steps,
  );
  return (
    <Panel title="Edit day" recordId={original.id} onClose={() => form.finish(onClose)}>
      <DayFields form={form} />
      <Card>
        <Row
          title="Delete"
          icon="trash-can-outline"
          ink="destructive"
          onPress={() => void askToDelete(original.id).then((gone) => gone && onClose())}
        />
      </Card>
    </Panel>
  );
}
