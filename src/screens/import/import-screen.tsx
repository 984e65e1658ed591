import { useEffect, useState, type ReactElement } from 'react';

import { Card, Section } from '@/components/card';
import { CardList } from '@/components/card-list';
import { withProgress } from '@/components/dialog';
import { WordKey } from '@/components/key';
import { goBack } from '@/components/navigation';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { dismissToast, showToast } from '@/components/toast';
import type { Day } from '@/domain/records/schemas';
import type { Choices, ImportSummary } from '@/domain/transfer/import-plan';
import type { ReviewedDay } from '@/domain/transfer/import-review';
import { counted, dayDetail, dayName } from '@/domain/records/wording';
import { announce } from '@/platform/announce';
import { useLogbook } from '@/store/hooks';
import { logbook } from '@/store/launch';
import { applyImport } from '@/store/transfer';

import { MissingScreen } from '../trouble/missing-screen';
import { Conflict } from './conflict';
import { forgetImport, usePendingImport, type PendingImport } from './start-import';
import { SummaryScreen } from './summary-screen';

function Review({
  arrivals,
  review,
  onApply,
}: PendingImport & { onApply: (choices: Choices) => void }): ReactElement {
  const projects = useLogbook((state) => state.projects);
  const [choices, setChoices] = useState<Choices>({ project: 'merge', days: new Map() });
  const { project } = arrivals;
  const takes = arrivals.days.reduce((sum, day) => sum + day.takes.length, 0);

  const placeOf = (held: Day): string => {
    const home = held.projectId === project.id ? undefined : projects.find(({ id }) => id === held.projectId);
    return `${[dayName(held), held.unit].filter(Boolean).join(', ')} ${home ? `in ${home.name}` : 'on this device'}`;
  };

  const renderDay = ({
    arriving: { record, takes: dayTakes },
    held,
    suggested,
    effect,
  }: ReviewedDay): ReactElement => (
    <>
      <Row title={dayName(record)} detail={dayDetail(record)} value={counted(dayTakes.length, 'take')} />
      {held && choices.project === 'merge' && (
        <Conflict
          name={dayName(record)}
          matches={placeOf(held)}
          effect={effect}
          value={choices.days.get(record.id) ?? suggested}
          onChange={(choice) =>
            setChoices({ ...choices, days: new Map(choices.days).set(record.id, choice) })
          }
        />
      )}
    </>
  );

  return (
    <Screen
      title="Import Review"
      onBack={() => goBack()}
      footer={<WordKey name="Apply" tone="action" onPress={() => onApply(choices)} />}>
      <CardList
        items={review.days}
        keyOf={({ arriving }) => arriving.record.id}
        renderRow={renderDay}
        header={
          <>
            <Card>
              <>
                <Row
                  title={project.name}
                  detail={`${counted(arrivals.days.length, 'day')}, ${counted(takes, 'take')}`}
                />
                {review.heldProject && (
                  <Conflict
                    name="Project"
                    matches={`${review.heldProject.name} on this device`}
                    effect={review.effect}
                    value={choices.project}
                    onChange={(choice) => setChoices({ ...choices, project: choice })}
                  />
                )}
              </>
            </Card>
            {review.days.length > 0 && <Section title="Days in the file" />}
          </>
        }
      />
    </Screen>
  );
}

function Import({ pending }: { pending: PendingImport }): ReactElement {
  const [summary, setSummary] = useState<ImportSummary>();
  useEffect(() => () => forgetImport(pending), [pending]);
  if (summary) return <SummaryScreen summary={summary} />;

  const apply = (choices: Choices): void => {
    dismissToast();
    withProgress('Importing', () => applyImport(logbook(), pending.arrivals, choices)).then(
      (applied) => {
        setSummary(applied);
        announce('Imported');
      },
      () =>
        showToast({
          isError: true,
          message: 'Couldn’t import. Nothing has changed.',
          detail: 'Free some storage, then apply again.',
        }),
    );
  };
  return <Review {...pending} onApply={apply} />;
}

export function ImportScreen(): ReactElement {
  const { pending } = usePendingImport();
  // The key gives a second file a fresh review, without the choices made for the first.
  return pending ? <Import key={pending.serial} pending={pending} /> : <MissingScreen what="import" />;
}
