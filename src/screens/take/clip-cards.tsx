import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { shiftFiles } from '@/commands/cards';
import { addClip, editClip, removeClip } from '@/commands/takes';
import { Card, Section } from '@/components/card';
import { Choice, RATING_OPTIONS } from '@/components/choice';
import { FormField, useAutosaveForm } from '@/components/form';
import { useGroupMember } from '@/components/form-group';
import { Row } from '@/components/row';
import { useViewChange } from '@/components/stray-taps';
import { readTypedFile } from '@/domain/cards/camera-file-names';
import { sameCamera } from '@/domain/cards/counters';
import { countOf, formatLabel, readLabel, stepFile } from '@/domain/cards/file-label';
import { offerShifts, offerShiftsForAdded, offerShiftsFromSameFile, type Shift } from '@/domain/cards/repair';
import { clipForm } from '@/domain/records/forms';
import type { Clip } from '@/domain/records/schemas';
import type { Slate } from '@/domain/slate/slate';
import { missedFile } from '@/domain/slate/take-edits';
import { space } from '@/theme/metrics';

import type { Editing } from './editing';
import { ShiftOffer, shifted } from './shift-offer';

const LONG_LABEL = 14;

function shiftRows({ conclude, take, slate }: Editing, shifts: readonly Shift[]): ReactElement[] {
  // A shift that missed a day still loading would leave that day's labels wrong.
  if (!slate.days.every(({ id }) => slate.logs.has(id))) return [];
  return shifts.map((shift, at) => (
    <ShiftOffer
      key={at}
      dayId={take.dayId}
      shift={shift}
      onPress={() => conclude(shiftFiles(shift), shifted(shift))}
    />
  ));
}

/** The shifts that follow from a typed label. Until one is typed, those of a file that two takes share. */
function shiftsForTyped(slate: Slate, original: Clip, typed: string): Shift[] {
  const known = countOf(original);
  const { label } = readTypedFile(typed, known);
  return label === original.fileLabel
    ? offerShiftsFromSameFile(slate, original)
    : offerShifts(slate, original, countOf(readLabel(label, known)));
}

interface ClipCardProps {
  editing: Editing;
  clip: Clip;
  isAdded: boolean;
  onRemove: () => void;
}

function ClipCard({ editing, clip, isAdded, onRemove }: ClipCardProps): ReactElement {
  const { slate, take, steps, group } = editing;
  const [original] = useState(clip);
  const texts = { camera: original.camera, fileLabel: original.fileLabel };
  const form = useAutosaveForm(clipForm, texts, (edit) => void steps.act(editClip(original, edit)), steps);
  useGroupMember(group, form.finish);

  const typed = useWatch({ control: form.control, name: 'fileLabel' }).trim();
  const corrections = clip.camera === original.camera ? shiftsForTyped(slate, original, typed) : [];
  const several = take.clips.length > 1;
  const title = clip.camera ? `Camera ${clip.camera}` : 'No camera';
  return (
    <Section title={clip.card > 1 ? `${title}, card ${clip.card}` : title}>
      <Card>
        <FormField
          form={form}
          name="fileLabel"
          label="File label"
          kind="file"
          stacked={original.fileLabel.length > LONG_LABEL}
        />
        {clip.fullName !== null && <Row title="On the card" file={clip.fullName} />}
        {shiftRows(editing, isAdded ? offerShiftsForAdded(slate, clip) : corrections)}
        <FormField form={form} name="camera" label="Camera" kind="code" />
        {several && (
          <View style={styles.rating}>
            <Choice
              name={`Rating on ${clip.camera}`}
              suffix={`camera ${clip.camera}`}
              options={RATING_OPTIONS}
              value={clip.rating}
              onChange={(rating) => void steps.act(editClip(original, { rating }))}
            />
          </View>
        )}
        {clip.camera !== '' && (
          <Row
            title="Remove clip"
            detail={`${title} did not roll`}
            icon="minus-thick"
            ink="action"
            onPress={onRemove}
          />
        )}
      </Card>
    </Section>
  );
}

/** A card for each of the take's clips, and a row to add one for each other camera on the slate. */
export function ClipCards({
  editing,
  onAdded,
}: {
  editing: Editing;
  onAdded: (clip: Clip) => void;
}): ReactNode {
  const { slate, take, steps } = editing;
  const [last, setLast] = useState<{ clip: Clip; was: 'added' | 'removed' }>();
  // A take with no file keeps its one clip, whose fields must then open afresh.
  const [round, setRound] = useState(0);

  useViewChange(String(round));

  const remove = (clip: Clip): void => {
    void steps.act(removeClip(take, clip.id));
    setLast({ clip, was: 'removed' });
    setRound(round + 1);
  };
  const add = async (camera: string): Promise<void> => {
    const clip = (await steps.act(addClip(take, camera)))?.step.revision.clips[0]?.after;
    if (!clip) return;
    onAdded(clip);
    setLast({ clip, was: 'added' });
    setRound(round + 1);
  };

  const gone = last?.was === 'removed' ? countOf(last.clip) : undefined;
  const missing = slate.state.lines.filter(
    ({ camera }) => !take.clips.some((clip) => sameCamera(clip.camera, camera)),
  );
  return (
    <>
      {take.clips.map((clip) => (
        <ClipCard
          key={`${clip.id} ${round}`}
          editing={editing}
          clip={clip}
          isAdded={last?.was === 'added' && last.clip.id === clip.id}
          onRemove={() => remove(clip)}
        />
      ))}
      {(missing.length > 0 || gone) && (
        <Card>
          {last && gone && shiftRows(editing, offerShifts(slate, last.clip, stepFile(gone, -1)))}
          {missing.map((line) => (
            <Row
              key={line.camera}
              title="Add clip"
              detail={`Camera ${line.camera} rolled`}
              file={formatLabel(missedFile(slate, take, line))}
              icon="plus-thick"
              ink="action"
              onPress={() => void add(line.camera)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rating: { padding: space.s } });
