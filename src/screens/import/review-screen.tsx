import { useMemo, useState, type ReactElement } from 'react';

import { reviewImport, type OpenedFile } from '@/commands/import';
import { Card, Section } from '@/components/card';
import { CardList } from '@/components/card-list';
import { Icon } from '@/components/icon';
import { WordKey } from '@/components/key';
import { goBack } from '@/components/navigation';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { counted, dayDetail, dayName } from '@/domain/records/wording';
import { SUGGESTED, type Choices, type ProjectChoice } from '@/domain/transfer/import-plan';
import { changesNothing, type ReviewedDay } from '@/domain/transfer/import-review';
import type { DayChoice } from '@/domain/transfer/match-days';
import { logbook } from '@/store/launch';

import { Effects } from './effects';

const PROJECT_CHOICES: readonly ProjectChoice[] = ['merge', 'copy'];
const FOLD = 'fold';

function isQuiet({ effects, isDeletedHere }: ReviewedDay): boolean {
  return effects.length === 0 && !isDeletedHere;
}

function noticesOf({ matches, isDeletedHere, loggedApart }: ReviewedDay): string[] {
  return [
    ...(matches ? [`Matches ${matches}`] : []),
    ...(isDeletedHere ? ['Deleted on this device'] : []),
    ...(loggedApart ? ['Both devices logged this day, and they share no take'] : []),
  ];
}

function DayReview({
  reviewed,
  onChoose,
}: {
  reviewed: ReviewedDay;
  onChoose: (choice: DayChoice) => void;
}): ReactElement {
  const { day, takeCount, choices, choice, effects } = reviewed;
  return (
    <>
      <Row title={dayName(day)} detail={dayDetail(day)} value={counted(takeCount, 'take')} />
      <Effects
        name={dayName(day)}
        notices={noticesOf(reviewed)}
        choices={choices}
        choice={choice}
        onChoose={onChoose}
        effects={effects.length > 0 ? effects : ['No change']}
      />
    </>
  );
}

export function ReviewScreen({
  file,
  onApply,
}: {
  file: OpenedFile;
  onApply: (choices: Choices) => void;
}): ReactElement {
  const [choices, setChoices] = useState(SUGGESTED);
  const [unfolded, setUnfolded] = useState(false);
  const suggested = useMemo(() => reviewImport(logbook(), file, SUGGESTED), [file]);
  const review = useMemo(
    () => (choices === SUGGESTED ? suggested : reviewImport(logbook(), file, choices)),
    [file, choices, suggested],
  );

  // The fold is settled by the suggested choices, so that a row never moves from under the finger.
  const isFolded = (reviewed: ReviewedDay, index: number): boolean =>
    choices.project === 'merge' && isQuiet(suggested.days[index] ?? reviewed);
  const quiet = review.days.filter(isFolded);
  const items: (ReviewedDay | typeof FOLD)[] = [
    ...review.days.filter((reviewed, index) => !isFolded(reviewed, index)),
    ...(quiet.length > 0 ? [FOLD as typeof FOLD] : []),
    ...quiet.filter((reviewed) => unfolded || !isQuiet(reviewed)),
  ];
  const takes = review.days.reduce((sum, { takeCount }) => sum + takeCount, 0);

  const renderItem = (item: (typeof items)[number]): ReactElement =>
    item === FOLD ? (
      <Row
        title={`${counted(quiet.filter(isQuiet).length, 'day')} with no change`}
        aria-expanded={unfolded}
        end={<Icon name={unfolded ? 'arrow-up' : 'arrow-down'} ink="secondary" />}
        onPress={() => setUnfolded(!unfolded)}
      />
    ) : (
      <DayReview
        reviewed={item}
        onChoose={(choice) =>
          setChoices({ ...choices, days: new Map(choices.days).set(item.day.id, choice) })
        }
      />
    );

  return (
    <Screen
      title="Import Review"
      onBack={() => goBack()}
      footer={<WordKey name="Apply" tone="action" onPress={() => onApply(choices)} />}>
      <CardList
        items={items}
        keyOf={(item) => (item === FOLD ? FOLD : `day ${item.day.id}`)}
        renderRow={renderItem}
        header={
          <>
            <Card>
              <>
                <Row
                  title={file.arrivals.project.record.name}
                  detail={`${counted(review.days.length, 'day')}, ${counted(takes, 'take')}`}
                />
                <Effects
                  name="Project"
                  notices={review.matches ? [`Matches ${review.matches} on this device`] : []}
                  choices={PROJECT_CHOICES}
                  choice={review.matches ? choices.project : undefined}
                  onChoose={(project) => setChoices({ ...choices, project })}
                  effects={
                    changesNothing(review.summary) && review.effects.length === 0
                      ? ['Nothing would change']
                      : review.effects
                  }
                />
              </>
            </Card>
            {review.days.length > 0 && <Section title="Days in the file" />}
          </>
        }
      />
    </Screen>
  );
}
