import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyCheck } from '@/commands/cards';
import { actWithUndo } from '@/components/actions';
import { Card } from '@/components/card';
import { WordKey } from '@/components/key';
import { dayRoute, goBack, useRouteId } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { ScrollArea } from '@/components/scroll-area';
import { useViewChange } from '@/components/stray-taps';
import { carryToast, showToast } from '@/components/toast';
import { Waiting } from '@/components/waiting';
import type { Listing, ListingResult } from '@/domain/cards/card-listing';
import { checkCards, NO_CHOICES, type CardCheck, type Check } from '@/domain/cards/check';
import { formatLabel } from '@/domain/cards/file-label';
import { counted } from '@/domain/records/wording';
import type { Slate } from '@/domain/slate/slate';
import { useLoadedProject, useLogbook, useSlate } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { space } from '@/theme/metrics';

import { MissingScreen } from '../trouble/missing-screen';
import { CardFindings } from './card-findings';
import { FilesCard } from './files-card';
import { Finding } from './finding';
import type { CardProps } from './picked-repairs';
import { RepairPanel, type RepairTask } from './repair-panel';
import { WhichCard } from './which-card';
import { matching, some } from './wording';

const QUESTIONS_SHOWN = 20;

function applied({ cards }: Check): string {
  const matches = cards.reduce((sum, card) => sum + card.matches.length, 0);
  const moves = cards.flatMap(({ lineup }) => lineup.shift.moves);
  const shifted = moves.filter(({ clip }) => clip).length;
  const next = new Set(moves.flatMap(({ clip, to }) => (clip ? [] : formatLabel(to))));
  const absent = cards.flatMap(({ before, missing, later }) => [...before, ...missing, ...later]).length;
  return [
    matching(matches),
    absent > 0 && `${counted(absent, 'take')} not on the card`,
    shifted > 0 && `${counted(shifted, 'take')} shifted`,
    next.size > 0 && `next file ${some([...next])}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** What the list has that the check could not use. */
function LeftOut({ listing, check }: { listing: Listing; check: Check }): ReactElement | null {
  const { uncounted } = listing;
  const unasked = check.questions.length - QUESTIONS_SHOWN;
  if (uncounted.length === 0 && unasked <= 0) return null;
  return (
    <Card>
      {unasked > 0 && (
        <Finding
          mark="fault"
          title={`${counted(unasked, 'more set')} of names`}
          detail="Check fewer cards at a time."
        />
      )}
      {uncounted.length > 0 && (
        <Finding
          mark="note"
          title={`${counted(uncounted.length, 'file')} with no counter`}
          detail={`${some(uncounted)}. Not checked.`}
        />
      )}
    </Card>
  );
}

function CheckCard({ slate }: { slate: Slate }): ReactElement {
  const dayId = slate.day.id;
  const [read, setRead] = useState<ListingResult>();
  const [choices, setChoices] = useState(NO_CHOICES);
  const [open, setOpen] = useState<{ cardKey: string; task: RepairTask }>();
  // Once applied, the same repairs would be counted a second time against the repaired log.
  const [appliedTo, setAppliedTo] = useState<Slate>();
  const shown = appliedTo ?? slate;
  const listing = read && 'runs' in read ? read : undefined;
  const check = useMemo(() => listing && checkCards(shown, listing, choices), [shown, listing, choices]);

  // Each choice changes the findings under the finger.
  useViewChange(JSON.stringify(choices));

  const leave = (): void => goBack(dayRoute(dayId));
  const apply = async (): Promise<void> => {
    if (!listing || !check || appliedTo) return;
    setAppliedTo(slate);
    const { version } = logbook().state;
    await actWithUndo(dayId, applyCheck(listing, choices), applied(check));
    if (logbook().state.version === version)
      showToast({ message: applied(check), detail: 'Nothing has changed.' });
    carryToast();
    leave();
  };
  const propsOf = (card: CardCheck): CardProps => ({
    card,
    dayId,
    onRepairs: (repairs) =>
      setChoices({ ...choices, repairs: { ...choices.repairs, [card.log.key]: repairs } }),
  });
  const repairing = check?.cards.find(({ log }) => log.key === open?.cardKey);

  return (
    <Screen
      title="Check card"
      onBack={leave}
      footer={
        <WordKey
          name="Apply"
          tone={check?.cards.length ? 'action' : 'plain'}
          disabled={!check?.cards.length}
          onPress={apply}
        />
      }
      panel={
        open &&
        repairing && (
          <RepairPanel
            {...propsOf(repairing)}
            slate={shown}
            task={open.task}
            onClose={() => setOpen(undefined)}
          />
        )
      }>
      <ScrollArea>
        <FilesCard
          onListing={(next) => {
            setRead(next);
            setChoices(NO_CHOICES);
          }}
        />
        <View testID="card-summary" aria-live="polite" style={styles.summary}>
          {read && 'refusal' in read && (
            <Card>
              <Finding mark="fault" title="Nothing to check" detail={read.refusal} />
            </Card>
          )}
          {check?.questions.slice(0, QUESTIONS_SHOWN).map((question) => (
            <WhichCard
              key={question.id}
              question={question}
              onAnswer={(id = '') =>
                setChoices({ ...NO_CHOICES, answers: { ...choices.answers, [question.id]: id } })
              }
            />
          ))}
          {check?.cards.map((card) => (
            <CardFindings
              key={card.log.key}
              {...propsOf(card)}
              onTask={(task) => setOpen({ cardKey: card.log.key, task })}
            />
          ))}
          {listing && check && <LeftOut listing={listing} check={check} />}
        </View>
      </ScrollArea>
    </Screen>
  );
}

export function CheckCardScreen(): ReactElement {
  const dayId = useRouteId();
  const projectId = useLogbook(({ days }) => days.get(dayId)?.projectId);
  const loaded = useLoadedProject(projectId, dayId);
  const slate = useSlate(dayId);
  if (projectId === undefined) return <MissingScreen />;
  return loaded && slate ? <CheckCard slate={slate} /> : <Waiting name="Loading the log" />;
}

const styles = StyleSheet.create({ summary: { gap: space.m } });
