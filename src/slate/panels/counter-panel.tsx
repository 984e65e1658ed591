import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { FormField, useAutosaveForm } from '@/components/form';
import { Panel } from '@/components/panel';
import { Chevron, Row } from '@/components/row';
import { readCardFile, type CardReading } from '@/domain/cards/camera-file-names';
import { liveCounter } from '@/domain/cards/counters';
import { formatLabel, stepFile } from '@/domain/cards/file-label';
import { counterForm } from '@/domain/records/forms';
import type { FileCount } from '@/domain/records/schemas';
import { nextReel } from '@/domain/cards/reels';
import { setCounter } from '@/domain/slate/slate';
import { flushTyping, saveOnCommit } from '@/store/typing';

import { act, newCard } from '../actions';
import { CounterPreview } from './counter-preview';
import type { SlatePanelProps } from './slate-panel';

function asTexts({ prefix, number, padding }: FileCount): Record<keyof FileCount, string> {
  return { prefix, number: String(number), padding: String(padding) };
}

function saveCounter(edit: Partial<FileCount>): void {
  act((slate, now) => setCounter(slate, { ...liveCounter(slate.day, slate.days), ...edit }, now));
}

function readTyped(name: string): CardReading | undefined {
  return name.trim() === '' ? undefined : readCardFile(name);
}

export function CounterPanel({ slate: { day, days }, onClose }: SlatePanelProps): ReactElement {
  const live = liveCounter(day, days);
  const form = useAutosaveForm(counterForm, asTexts(live), saveCounter);
  const count = counterForm.safeParse(useWatch({ control: form.control })).data ?? stepFile(live, 0);
  const [lastFile, setLastFile] = useState('');
  const [choosingRestart, setChoosingRestart] = useState(false);
  const lastFileOwner = useRef(null);
  const reading = readTyped(lastFile);

  // Half of a name reads as some other counter, so only the preview follows the typing.
  const typeLastFile = (name: string): void => {
    const typed = readTyped(name);
    const next = typed && 'next' in typed ? typed.next : undefined;
    saveOnCommit(lastFileOwner, () => next && saveCounter(next));
    setLastFile(name);
    form.show(asTexts(next ?? live));
  };

  const start = (first: FileCount): void =>
    form.finish(() => {
      newCard(first);
      onClose();
    });
  const reel = nextReel(count);
  const restart = { ...count, number: 1 };
  const field = { form, onEdit: () => setLastFile('') };

  return (
    <Panel
      title={`File counter, camera ${day.camera}`}
      recordId={day.id}
      onClose={() => form.finish(onClose)}>
      <CounterPreview
        count={count}
        dropsTime={reading !== undefined && 'next' in reading && reading.dropsTime}
      />
      <Card>
        <Field
          stacked
          label="Last file on the card"
          kind="file"
          placeholder="Type or paste"
          value={lastFile}
          error={reading && 'refusal' in reading ? reading.refusal : undefined}
          onChangeText={typeLastFile}
          onSubmitEditing={flushTyping}
        />
        {reel ? (
          <Row title="New card" icon="sd" ink="action" file={formatLabel(reel)} onPress={() => start(reel)} />
        ) : (
          <Row
            title="New card"
            icon="sd"
            ink="action"
            aria-expanded={choosingRestart}
            end={<Chevron />}
            onPress={() => setChoosingRestart(!choosingRestart)}
          />
        )}
        {!reel && choosingRestart && (
          <Row title="Restart at 1" file={formatLabel(restart)} onPress={() => start(restart)} />
        )}
        {!reel && choosingRestart && (
          <Row title="Keep counting" file={formatLabel(count)} onPress={() => start(count)} />
        )}
      </Card>
      <Card>
        <FormField {...field} name="prefix" label="Prefix" kind="file" />
        <FormField {...field} name="number" label="Number" kind="number" />
        <FormField {...field} name="padding" label="Digits" kind="number" />
      </Card>
    </Panel>
  );
}
