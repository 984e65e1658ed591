import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Command } from '@/commands/command';
import { deleteTake, editTake, rateTake, reslate } from '@/commands/takes';
import { actWithUndo, feel, useFormSteps } from '@/components/actions';
import { Card, Section } from '@/components/card';
import { Choice, RATING_OPTIONS } from '@/components/choice';
import { confirm } from '@/components/dialog';
import { FormField, useAutosaveForm } from '@/components/form';
import { useFormGroup, useGroupMember } from '@/components/form-group';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { takeForm } from '@/domain/records/forms';
import { counted, dayName, listed, setupName, takeName, timeName } from '@/domain/records/wording';
import type { Slate } from '@/domain/slate/slate';
import { offerReslate, renumbered, type Reslate } from '@/domain/slate/take-edits';
import { takeOf, type Take } from '@/domain/slate/takes';
import { useSlate } from '@/store/hooks';

import { ClipCards } from './clip-cards';
import type { Editing } from './editing';

const SLATE_FIELDS = takeForm.pick({ scene: true, shot: true, takeNumber: true });

export function removeTake(take: Take): void {
  void actWithUndo(take.dayId, deleteTake(take), `${takeName(take)} deleted`);
}

function ReslateRow({
  editing: { slate, conclude },
  offer,
}: {
  editing: Editing;
  offer: Reslate;
}): ReactElement {
  const { later, movesSlate, to, by } = offer;
  const subject = listed(
    [later.length > 0 ? counted(later.length, 'later take') : [], movesSlate ? 'the slate' : []].flat(),
  );
  const first = later[0] ?? slate.state;
  return (
    <Row
      title={`Move ${subject} to ${setupName(to.scene, to.shot)}`}
      detail={`${takeName(first)} → ${takeName({ ...to, takeNumber: renumbered(first.takeNumber, by) })}`}
      icon="swap-vertical-bold"
      ink="action"
      onPress={() => conclude(reslate(offer), `Moved ${subject}`)}
    />
  );
}

interface TakeEditorProps {
  /** The take as it was when the editor opened. Its day must be loaded. */
  original: Take;
  onClose: () => void;
}

function Editor({ slate, original, onClose }: TakeEditorProps & { slate: Slate }): ReactElement {
  // The editor keeps to these clips, even while a half-typed scene makes them part of another take.
  const [clipIds, setClipIds] = useState(() => original.clips.map(({ id }) => id));
  const clips = clipIds.flatMap((id) => slate.clip(id) ?? []).filter((clip) => clip.removedAt === null);
  const take = clips.length > 0 ? takeOf(clips) : original;

  const steps = useFormSteps(original.dayId);
  const group = useFormGroup();
  const form = useAutosaveForm(
    takeForm,
    {
      scene: original.scene,
      shot: original.shot ?? '',
      takeNumber: String(original.takeNumber),
      notes: original.notes,
      loggedByName: original.loggedByName ?? '',
      loggedByPosition: original.loggedByPosition ?? '',
    },
    (edit) => void steps.act(editTake({ ...original, clips: take.clips }, edit)),
    steps,
  );
  useGroupMember(group, form.finish);
  const conclude = (command: Command, message: string): void =>
    group.finish(() => {
      // The command follows from a correction, which Discard takes back.
      if (!steps.isDiscarded) void steps.actWithUndo(command, message);
      onClose();
    });
  const editing = { slate, take, steps, group, conclude };

  const typed = SLATE_FIELDS.safeParse(useWatch({ control: form.control })).data;
  const offer = typed && offerReslate(slate, original, typed);

  const remove = async (): Promise<void> => {
    const message = 'It goes to Removed. The take and file counters stay as they are.';
    if (!(await confirm({ title: `Delete ${takeName(take)}?`, message, action: 'Delete' }))) return;
    removeTake(take);
    onClose();
  };

  return (
    <Panel title={takeName(take)} recordId={take.id} onClose={() => group.finish(onClose)}>
      <Choice
        name="Rating"
        options={RATING_OPTIONS}
        value={take.rating}
        onChange={(rating) => {
          void steps.act(rateTake(take, rating));
          feel(rating);
        }}
      />
      <Card>
        <FormField form={form} name="notes" label="Notes" kind="notes" />
      </Card>
      <Card>
        <FormField form={form} name="scene" label="Scene" kind="code" />
        <FormField form={form} name="shot" label="Shot" kind="code" />
        <FormField form={form} name="takeNumber" label="Take" kind="number" />
        {offer && <ReslateRow editing={editing} offer={offer} />}
      </Card>
      <ClipCards editing={editing} onAdded={({ id }) => setClipIds((ids) => [...new Set([...ids, id])])} />
      <Section title="Logged by">
        <Card>
          <FormField form={form} name="loggedByName" label="Name" />
          <FormField form={form} name="loggedByPosition" label="Position" />
          <Row title="Time" value={`${dayName(slate.day)}, ${timeName(take)}`} />
        </Card>
      </Section>
      <Card>
        <Row title="Delete" icon="trash-can-outline" ink="destructive" onPress={() => void remove()} />
      </Card>
    </Panel>
  );
}

export function TakeEditor(props: TakeEditorProps): ReactElement | null {
  const slate = useSlate(props.original.dayId);
  return slate ? <Editor {...props} slate={slate} /> : null;
}
