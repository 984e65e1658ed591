import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { WordKey } from '@/components/key';
import { goBack } from '@/components/navigation';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { ScrollArea } from '@/components/scroll-area';
import { counted } from '@/domain/records/wording';
import { changesNothing, type ImportSummary } from '@/domain/transfer/import-review';

const OUTCOMES = [
  ['added', 'plus-thick'],
  ['merged', 'call-merge'],
  ['copied', 'content-copy'],
] as const;

export function SummaryScreen({
  summary,
  onUndo,
}: {
  summary: ImportSummary;
  onUndo: () => void;
}): ReactElement {
  const isSame = changesNothing(summary);
  return (
    <Screen
      title="Imported"
      onBack={() => goBack()}
      footer={<WordKey name="Done" tone="action" onPress={() => goBack()} />}>
      <ScrollArea textOnly={isSame}>
        <View testID="import-summary">
          <Card>
            {isSame && <Row icon="check-bold" title="Nothing changed" />}
            {OUTCOMES.map(([outcome, icon]) => {
              const { projects, days, takes } = summary[outcome];
              const total = projects + days + takes;
              const parts = [counted(projects, 'project'), counted(days, 'day'), counted(takes, 'take')];
              return (
                <Row
                  key={outcome}
                  icon={icon}
                  title={`${counted(total, 'item')} ${outcome}`}
                  detail={total > 0 ? parts.join(', ') : undefined}
                />
              );
            })}
            {summary.removedTakes > 0 && (
              <Row
                icon="trash-can-outline"
                title={`${counted(summary.removedTakes, 'take')} removed`}
                detail="They are under their day’s Removed."
              />
            )}
          </Card>
        </View>
        {!isSame && (
          <Card>
            <Row icon="undo" title="Undo import" ink="action" onPress={onUndo} />
          </Card>
        )}
      </ScrollArea>
    </Screen>
  );
}
