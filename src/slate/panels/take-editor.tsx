import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card, Section } from '@/components/card';
import { Choice, RATING_OPTIONS } from '@/components/choice';
import { confirm } from '@/components/dialog';
import { FormField, useAutosaveForm } from '@/components/form';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { countOf, readLabel } from '@/domain/cards/file-label';
import { takeForm } from '@/domain/records/forms';
import type { Take } from '@/domain/records/schemas';
import { offerShifts, type Shift } from '@/domain/cards/repair';
import { takeName } from '@/domain/records/wording';

import { rerate, saveTake, shiftFiles } from '../actions';
import { removeTake } from '../removals';
import { ShiftOffer } from './shift-offer';
import type { SlatePanelProps } from './slate-panel';

/** `original` is the take as it was when the editor opened. */
export function TakeEditor({ slate, original, onClose }: SlatePanelProps & { original: Take }): ReactElement {
  const take = slate.takes.find(({ id }) => id === original.id) ?? original;
  const form = useAutosaveForm(
    takeForm,
    {
      scene: original.scene,
      shot: original.shot ?? '',
      takeNumber: String(original.takeNumber),
      camera: original.camera,
      fileLabel: original.fileLabel,
      notes: original.notes,
      loggedByName: original.loggedByName ?? '',
      loggedByPosition: original.loggedByPosition ?? '',
    },
    (edit) => saveTake(original, edit),
  );

  const typedLabel = takeForm.shape.fileLabel.safeParse(
    useWatch({ control: form.control, name: 'fileLabel' }),
  ).data;
  const corrected = countOf(readLabel(typedLabel ?? '', countOf(original)));
  const shifts = take.camera === original.camera ? offerShifts(slate, original, corrected) : [];
  const shift = (chosen: Shift): void =>
    form.finish(() => {
      shiftFiles(original, chosen);
      onClose();
    });

  const remove = async (): Promise<void> => {
    const message = 'The take and file counters stay as they are.';
    if (!(await confirm({ title: `Delete ${takeName(take)}?`, message, action: 'Delete' }))) return;
    removeTake(take.id);
    onClose();
  };

  return (
    <Panel title={takeName(take)} recordId={take.id} onClose={() => form.finish(onClose)}>
      <Choice
        name="Rating"
        options={RATING_OPTIONS}
        value={take.rating}
        onChange={(rating) => rerate(take, rating)}
      />
      <Card>
        <FormField form={form} name="notes" label="Notes" kind="notes" />
      </Card>
      <Card>
        <FormField
          form={form}
          name="fileLabel"
          label="File label"
          kind="file"
          stacked={original.fileLabel.length > 14}
        />
        {shifts.map((offered) => (
          <ShiftOffer
            key={`${offered.later.length} ${Boolean(offered.counter)}`}
            shift={offered}
            onPress={() => shift(offered)}
          />
        ))}
        <FormField form={form} name="camera" label="Camera" kind="code" />
      </Card>
      <Card>
        <FormField form={form} name="scene" label="Scene" kind="code" />
        <FormField form={form} name="shot" label="Shot" kind="code" />
        <FormField form={form} name="takeNumber" label="Take" kind="number" />
      </Card>
      <Section title="Logged by">
        <Card>
          <FormField form={form} name="loggedByName" label="Name" />
          <FormField form={form} name="loggedByPosition" label="Position" />
        </Card>
      </Section>
      <Card>
        <Row title="Delete" icon="trash-can-outline" ink="destructive" onPress={() => void remove()} />
      </Card>
    </Panel>
  );
}
