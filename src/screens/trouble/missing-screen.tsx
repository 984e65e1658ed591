import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { WordKey } from '@/components/key';
import { MessageScreen } from '@/components/message';

export function MissingScreen({
  what = 'page',
}: {
  what?: 'project' | 'day' | 'page' | 'import';
}): ReactElement {
  const detail = {
    project: 'It was deleted or merged, or it is on another device.',
    day: 'It was deleted, or it is on another device.',
    page: 'The link leads nowhere in Take Log.',
    import: 'Choose the file again from the menu on Projects.',
  }[what];
  return (
    <MessageScreen icon="help-circle-outline" title={`This ${what} can’t be found`} detail={detail}>
      <WordKey name="Back to Projects" tone="action" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
