import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { noteNext } from '@/commands/slate';
import { editTake } from '@/commands/takes';
import { useFormSteps } from '@/components/actions';
import { Card } from '@/components/card';
import { FormField, useAutosaveForm, type AutosaveForm } from '@/components/form';
import { Icon } from '@/components/icon';
import { Key, keyInk } from '@/components/key';
import { Panel } from '@/components/panel';
import { Text } from '@/components/text';
import { noteForm } from '@/domain/records/forms';
import { takeName } from '@/domain/records/wording';
import {
  closeTyping,
  hasPhrase,
  NOTE_PHRASES,
  openForTyping,
  togglePhrase,
  type Phrase,
} from '@/domain/slate/notes';
import type { Take } from '@/domain/slate/takes';
import { flushTyping } from '@/store/typing';
import { space } from '@/theme/metrics';

import { logOn, RatingKeys } from '../keys';
import type { SlatePanelProps } from '../open-panel';

// Wild decides whether a take gets files, which is too late once it is logged.
const AFTER_THE_TAKE = NOTE_PHRASES.filter((phrase) => phrase !== 'Wild');
const RATING_HEIGHT = 84;

interface NoteFieldsProps {
  form: AutosaveForm<typeof noteForm>;
  phrases: readonly Phrase[];
}

function NoteFields({ form, phrases }: NoteFieldsProps): ReactNode {
  const notes = useWatch({ control: form.control, name: 'notes' });
  const toggle = (phrase: Phrase): void => {
    const toggled = togglePhrase(form.texts().notes, phrase);
    form.fill({ notes: phrases.includes('Wild') ? openForTyping(toggled) : toggled });
    flushTyping();
  };
  return (
    <>
      <Card>
        <FormField form={form} name="notes" label="Notes" kind="notes" autoFocus />
      </Card>
      <View style={styles.phrases}>
        {phrases.map((phrase) => {
          const on = hasPhrase(notes, phrase);
          return (
            <Key
              key={phrase}
              name={phrase}
              selected={on}
              onPress={() => toggle(phrase)}
              style={styles.phrase}>
              {/* The tick goes above the word, so that no key moves when it appears. */}
              {on && <Icon name="check-bold" size="small" ink="onSelected" />}
              <Text kind="key" ink={keyInk('plain', on)} style={styles.words}>
                {phrase}
              </Text>
            </Key>
          );
        })}
      </View>
    </>
  );
}

export function NotePanel({ take, onClose }: { take: Take; onClose: () => void }): ReactElement {
  const steps = useFormSteps(take.dayId);
  const form = useAutosaveForm(
    noteForm,
    { notes: take.notes },
    (edit) => void steps.act(editTake(take, edit)),
    steps,
  );
  return (
    <Panel title={takeName(take)} recordId={take.id} onClose={() => form.finish(onClose)}>
      <NoteFields form={form} phrases={AFTER_THE_TAKE} />
    </Panel>
  );
}

/** The coming take's note. A rating here files it, as one on the slate does. */
export function NoteNextPanel({ slate: { day, state }, onClose }: SlatePanelProps): ReactElement {
  const steps = useFormSteps(day.id);
  const form = useAutosaveForm(
    noteForm,
    { notes: openForTyping(day.nextNote) },
    ({ notes = '' }) => void steps.act(noteNext(closeTyping(notes))),
    steps,
  );
  return (
    <Panel title={`${takeName(state)}, coming`} recordId={day.id} onClose={() => form.finish(onClose)}>
      <NoteFields form={form} phrases={NOTE_PHRASES} />
      <RatingKeys
        height={RATING_HEIGHT}
        onRate={(rating) =>
          form.finish(() => {
            logOn(day.id, rating);
            onClose();
          })
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  phrases: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  phrase: { flexGrow: 1 },
  words: { paddingHorizontal: space.s },
});
