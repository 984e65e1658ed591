import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { newCard, setCounter } from '@/commands/cameras';
import { useFormSteps } from '@/components/actions';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { FormField, useAutosaveForm } from '@/components/form';
import { Panel } from '@/components/panel';
import { Chevron, Row } from '@/components/row';
import { readCardFile, type CardReading } from '@/domain/cards/camera-file-names';
import { FIRST_FILE, formatLabel, stepFile } from '@/domain/cards/file-label';
import { looksCutShort } from '@/domain/cards/whole-name';
import { counterForm } from '@/domain/records/forms';
import type { FileCount } from '@/domain/records/schemas';
import { nextReel } from '@/domain/cards/reels';
import { lineOf } from '@/domain/slate/slate';
import { useHeldBrowserBack } from '@/platform/browser-back';
import { flushTyping, saveOnCommit } from '@/store/typing';

import type { SlatePanelProps } from '../open-panel';
import { CheckCardRow } from './check-card-row';
import { CounterPreview } from './counter-preview';

function asTexts({ prefix, number, padding }: FileCount): Record<keyof FileCount, string> {
  return { prefix, number: String(number), padding: String(padding) };
}

const CUT_SHORT = 'That looks like part of a name. Type all of it, with its ending, such as .MP4.';

export function CounterPanel({ slate, camera, onClose }: SlatePanelProps & { camera: string }): ReactElement {
  const { day } = slate;
  const live = lineOf(slate, camera)?.file ?? { ...FIRST_FILE, checked: false };
  const [known] = useState(live.checked ? live : undefined);
  const steps = useFormSteps(day.id);
  const saveCounter = (edit: Partial<FileCount>): void => void steps.act(setCounter(camera, edit));
  const form = useAutosaveForm(counterForm, asTexts(live), saveCounter, steps);
  const count = counterForm.safeParse(useWatch({ control: form.control })).data ?? stepFile(live, 0);
  const [lastFile, setLastFile] = useState('');
  const [reading, setReading] = useState<CardReading>();
  const [choosingRestart, setChoosingRestart] = useState(false);
  const lastFileOwner = useRef(null);

  const faultIn = (name: string, typed: CardReading | undefined): string | undefined => {
    if (!typed || 'refusal' in typed) return typed?.refusal;
    return looksCutShort(name, typed.next, known) ? CUT_SHORT : undefined;
  };
  // Half of a name reads as some other counter, so only the preview follows the typing.
  const typeLastFile = (name: string): void => {
    const typed = name.trim() === '' ? undefined : readCardFile(name, known);
    const next = typed && 'next' in typed && !faultIn(name, typed) ? typed.next : undefined;
    saveOnCommit(lastFileOwner, () => next && saveCounter(next));
    setLastFile(name);
    setReading(typed);
    form.show(asTexts(next ?? live));
  };
  useHeldBrowserBack(() => faultIn(lastFile, reading) !== undefined);
  const finish = (leave: () => void): void => {
    const message = faultIn(lastFile, reading);
    form.finish(leave, message === undefined ? undefined : { field: 'Last file on the card', message });
  };

  const start = (first: FileCount): void =>
    finish(() => {
      void steps.actWithUndo(newCard(camera, first), `New card, next file ${formatLabel(first)}`);
      onClose();
    });
  const reel = nextReel(count);
  const restart = { ...count, number: 1 };
  const forgetLastFile = (): void => {
    setLastFile('');
    setReading(undefined);
  };
  const field = { form, onEdit: forgetLastFile };

  return (
    <Panel title={`File counter, camera ${camera}`} recordId={day.id} onClose={() => finish(onClose)}>
      <CounterPreview
        count={count}
        dropsTime={reading !== undefined && 'next' in reading && reading.dropsTime}
      />
      <Card>
        <Field
          stacked
          label="Last file on the card"
          kind="names"
          placeholder="Type a name, or paste a list"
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
        {reel && count.number !== reel.number && (
          <Row
            title="Keep the clip number"
            detail={`New card from ${formatLabel({ ...reel, number: count.number })}`}
            icon="sd"
            onPress={() => start({ ...reel, number: count.number })}
          />
        )}
        {!reel && choosingRestart && (
          <Row title="Restart at 1" file={formatLabel(restart)} onPress={() => start(restart)} />
        )}
        {!reel && choosingRestart && (
          <Row title="Keep counting" file={formatLabel(count)} onPress={() => start(count)} />
        )}
        <CheckCardRow dayId={day.id} finish={finish} onClose={onClose} />
      </Card>
      <Card>
        <FormField {...field} name="prefix" label="Prefix" kind="file" />
        <FormField {...field} name="number" label="Number" kind="number" />
        <FormField {...field} name="padding" label="Digits" kind="number" />
      </Card>
    </Panel>
  );
}
