import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { WordKey } from '@/components/key';
import { goBack } from '@/components/navigation';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { ScrollArea } from '@/components/scroll-area';
import type { ImportSummary } from '@/domain/transfer/import-plan';
import { counted } from '@/domain/records/wording';

const OUTCOMES = [
  ['added', 'plus-thick'],
  ['merged', 'call-merge'],
  ['copied', 'content-copy'],
] as const;

export function SummaryScreen({ summary }: { summary: ImportSummary }): ReactElement {
  return (
    <Screen
      title="Imported"
      onBack={() => goBack()}
      footer={<WordKey name="Done" tone="action" onPress={() => goBack()} />}>
      <ScrollArea textOnly>
        <View testID="import-summary">
          <Card>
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
          </Card>
        </View>
      </ScrollArea>
    </Screen>
  );
}
