import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { WordKey } from '@/components/key';
import { MessageScreen } from '@/components/message';
import { FlatButton } from '@/components/row';

/** Stands in for the one screen that failed. The logbook and its queue carry on beneath it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title="Something went wrong"
      detail={`Nothing has been deleted.\n${error.message}`}>
      <WordKey name="Try again" tone="action" onPress={() => void retry()} />
      <FlatButton name="Back to Projects" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
