import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { FormField, useAutosaveForm } from '@/components/form';
import { Key } from '@/components/key';
import { Panel } from '@/components/panel';
import { Text } from '@/components/text';
import { noteForm } from '@/domain/records/forms';
import type { Take } from '@/domain/records/schemas';
import { NOTE_PHRASES, withPhrase } from '@/domain/records/take-edits';
import { takeName } from '@/domain/records/wording';
import { announce } from '@/platform/announce';
import { flushTyping } from '@/store/typing';
import { space } from '@/theme/metrics';

import { saveTake } from '../actions';

export function NotePanel({ take, onClose }: { take: Take; onClose: () => void }): ReactElement {
  const form = useAutosaveForm(noteForm, { notes: take.notes }, (edit) => saveTake(take, edit));
  const add = (phrase: string): void => {
    form.fill({ notes: withPhrase(form.texts().notes, phrase) });
    flushTyping();
    announce(`${phrase} added`);
  };
  return (
    <Panel title={takeName(take)} recordId={take.id} onClose={() => form.finish(onClose)}>
      <Card>
        <FormField form={form} name="notes" label="Notes" kind="notes" autoFocus />
      </Card>
      <View style={styles.phrases}>
        {NOTE_PHRASES.map((phrase) => (
          <Key key={phrase} name={phrase} onPress={() => add(phrase)} style={styles.phrase}>
            <Text kind="key" style={styles.words}>
              {phrase}
            </Text>
          </Key>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  phrases: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  phrase: { flexGrow: 1, minWidth: '21%' },
  words: { paddingHorizontal: space.s },
});
