import type { ReactElement } from 'react';

import { Card, Section } from '@/components/card';
import { Chevron, Row } from '@/components/row';
import { counted, takeName } from '@/domain/records/wording';

import type { RepairTask } from './repair-panel';
import { Finding } from './finding';
import { PickedRepairs, type CardProps } from './picked-repairs';
import { cardName, labelAt, labelsAt, matching, MISSED_NEW_CARD, runName, takesAt } from './wording';

interface FindingsProps extends CardProps {
  onTask: (task: RepairTask) => void;
}

function Opens({ title, onPress }: { title: string; onPress: () => void }): ReactElement {
  return <Row title={title} ink="action" end={<Chevron />} onPress={onPress} />;
}

function AddTake({
  numbers,
  onTask,
}: Pick<FindingsProps, 'onTask'> & { numbers: readonly number[] }): ReactElement {
  const title = numbers.length === 1 ? 'Add a take for it' : 'Add a take for one';
  return <Opens title={title} onPress={() => onTask({ kind: 'add', numbers })} />;
}

function Shared({ card, onTask }: FindingsProps): ReactElement {
  return (
    <Card>
      <Finding
        mark="fault"
        title={`${counted(card.shared.length, 'take')} share a file`}
        detail={`${takesAt(card, card.shared)}. One take had no file, or a label is wrong.`}
      />
      <Opens title="Find the take with no file" onPress={() => onTask({ kind: 'noFile', toEnd: false })} />
    </Card>
  );
}

function Missing({ card, onRepairs, onTask }: FindingsProps): ReactElement {
  const { missing, repairs, lineup } = card;
  const still = missing.find(({ number }) => lineup.stills.has(number));
  const [only] = missing.length === 1 ? missing : [];
  const cause = still
    ? `${labelAt(card, still.number)} is a still.`
    : 'A clip was deleted or not copied, or a take had no file.';
  return (
    <Card>
      <Finding
        mark="fault"
        title={`${missing.length} logged, not on the card`}
        detail={`${takesAt(card, missing)}. ${cause}`}
      />
      {still && (
        <Row
          title="Shift the takes past the still"
          ink="action"
          onPress={() =>
            onRepairs([...repairs, { kind: 'stray', number: still.number, toEnd: card.unlogged.length > 0 }])
          }
        />
      )}
      {only && (
        <Row
          title={`${takeName(only.clip)} had no file`}
          ink="action"
          onPress={() => onRepairs([...repairs, { kind: 'noFile', clipId: only.clip.id, toEnd: false }])}
        />
      )}
      <Opens title="Find the take with no file" onPress={() => onTask({ kind: 'noFile', toEnd: false })} />
    </Card>
  );
}

function Before({ card, onRepairs, onTask }: FindingsProps): ReactElement {
  return (
    <Card>
      <Finding
        mark="fault"
        title={`${card.before.length} logged, not on the card`}
        detail={`${takesAt(card, card.before)}. The card starts later: the files are on another card, or the count started wrong.`}
      />
      {card.unlogged.length > 0 && (
        <Row
          title={`Start the takes at ${labelAt(card, card.lineup.first)}`}
          ink="action"
          onPress={() => onRepairs([...card.repairs, { kind: 'align' }])}
        />
      )}
      <Opens title="Find the take with no file" onPress={() => onTask({ kind: 'noFile', toEnd: false })} />
    </Card>
  );
}

function Unlogged({ card, onTask }: FindingsProps): ReactElement {
  const last = card.lineup.slots.findLast(({ clip }) => clip)?.clip;
  const cause = last
    ? `After ${takeName(last)}. A take was missed, or a stray roll put the count off.`
    : 'No take is logged on this card.';
  return (
    <Card>
      <Finding
        mark="fault"
        title={`${card.unlogged.length} on the card, not in the log`}
        detail={`${labelsAt(card, card.unlogged)}. ${cause}`}
      />
      {last && <Opens title="Find the stray roll" onPress={() => onTask({ kind: 'stray', toEnd: true })} />}
      <AddTake numbers={card.unlogged} onTask={onTask} />
    </Card>
  );
}

function Later({ card, onRepairs, onTask }: FindingsProps): ReactElement {
  const { later, finished, repairs } = card;
  const [only] = later.length === 1 ? later : [];
  const cause = finished
    ? 'The list is not the whole card, or a take had no file.'
    : 'No fault if the list was made first. If not, a take had no file.';
  return (
    <Card>
      <Finding
        mark={finished ? 'fault' : 'question'}
        title={`${later.length} logged${finished ? ', not on the card' : ' after the card’s last clip'}`}
        detail={`${takesAt(card, later)}. ${cause} ${MISSED_NEW_CARD}`}
      />
      {only && (
        <Row
          title={`${takeName(only.clip)} had no file`}
          ink="action"
          onPress={() => onRepairs([...repairs, { kind: 'noFile', clipId: only.clip.id, toEnd: true }])}
        />
      )}
      <Opens title="Find the take with no file" onPress={() => onTask({ kind: 'noFile', toEnd: true })} />
    </Card>
  );
}

function Skipped({ card, onTask }: FindingsProps): ReactElement {
  return (
    <Card>
      <Finding
        mark="note"
        title={`${card.skipped.length} skipped on the slate`}
        detail={`${labelsAt(card, card.skipped)}. Nothing is needed.`}
      />
      <AddTake numbers={card.skipped} onTask={onTask} />
      {card.matches.length > 0 && (
        <Opens title="The stray roll was earlier" onPress={() => onTask({ kind: 'stray', toEnd: false })} />
      )}
    </Card>
  );
}

/** One card's findings, worst first. */
export function CardFindings(props: FindingsProps): ReactElement {
  const { card } = props;
  const { length: matches } = card.matches;
  const kept = `Apply keeps ${matches === 1 ? 'its full name' : 'their full names'}.`;
  return (
    <Section title={cardName(card.log)}>
      {card.shared.length > 0 && <Shared {...props} />}
      {card.missing.length > 0 && <Missing {...props} />}
      {card.before.length > 0 && <Before {...props} />}
      {card.unlogged.length > 0 && <Unlogged {...props} />}
      {card.later.length > 0 && <Later {...props} />}
      <PickedRepairs {...props} />
      <Card>
        <Finding
          mark={matches > 0 ? 'match' : 'note'}
          title={matches > 0 ? matching(matches) : 'No clips match'}
          detail={`The card has ${runName(card.run)}. ${matches > 0 ? kept : ''}`.trimEnd()}
        />
      </Card>
      {card.skipped.length > 0 && <Skipped {...props} />}
    </Section>
  );
}
