import { useState, type ReactElement } from 'react';

import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { Choice, RATING_OPTIONS } from '@/components/choice';
import { FormField, useCreateForm } from '@/components/form';
import { Panel } from '@/components/panel';
import { Chevron, Row } from '@/components/row';
import { dayOfAdded, suggestTake } from '@/domain/cards/added-takes';
import { takeForm } from '@/domain/records/forms';
import { dayName } from '@/domain/records/wording';
import type { Slate } from '@/domain/slate/slate';

import type { CardProps } from './picked-repairs';
import { clockName, labelAt } from './wording';

const positionForm = takeForm.pick({ scene: true, shot: true, takeNumber: true });

interface AddTakeProps extends CardProps {
  slate: Slate;
  onClose: () => void;
}

function TakeForm({
  slate,
  card,
  number,
  onRepairs,
  onClose,
}: AddTakeProps & { number: number }): ReactElement {
  const [suggested] = useState(() => suggestTake(slate, card, number));
  const [rating, setRating] = useState(suggested.rating);
  const others = card.repairs.filter((repair) => repair.kind !== 'add' || repair.number !== number);
  const form = useCreateForm(
    positionForm,
    { ...suggested.position, takeNumber: String(suggested.position.takeNumber) },
    (position) => onRepairs([...others, { kind: 'add', number, position, rating }]),
    onClose,
  );
  return (
    <Panel title={`Take for ${labelAt(card, number)}`} onClose={form.cancel} onSave={form.save}>
      <Choice name="Rating" options={RATING_OPTIONS} value={rating} onChange={setRating} />
      <Card>
        <FormField form={form} name="scene" label="Scene" kind="code" />
        <FormField form={form} name="shot" label="Shot" kind="code" />
        <FormField form={form} name="takeNumber" label="Take" kind="number" />
        <Row title="Day" value={dayName(dayOfAdded(slate, card, number))} />
      </Card>
    </Panel>
  );
}

/** Asks which clip if there are several, and then for the take's slate. */
export function AddTakePanel({
  numbers,
  ...props
}: AddTakeProps & { numbers: readonly number[] }): ReactElement {
  const { card, onClose } = props;
  const [number, setNumber] = useState(numbers.length === 1 ? numbers[0] : undefined);
  if (number !== undefined) return <TakeForm {...props} number={number} />;
  return (
    <Panel title="Which clip?" holds="list" onClose={onClose}>
      <CardList
        items={numbers}
        keyOf={String}
        renderRow={(each) => (
          <Row
            title={labelAt(card, each)}
            value={clockName(card.lineup.onCard.get(each)?.time)}
            end={<Chevron />}
            onPress={() => setNumber(each)}
          />
        )}
      />
    </Panel>
  );
}
