import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';

import { WordKey } from '@/components/key';
import { MessageScreen } from '@/components/message';
import { Waiting } from '@/components/waiting';
import type { Launch } from '@/store/launch';

export function LaunchTrouble({
  launch,
}: {
  launch: Exclude<Launch, { status: 'opening' | 'ready' }>;
}): ReactElement {
  switch (launch.status) {
    case 'upgrading':
      return (
        <MessageScreen
          icon="update"
          title="Updating the log"
          detail={`${Math.round(launch.done * 100)}% done`}>
          <Waiting name="Updating the log" />
        </MessageScreen>
      );
    case 'other-tab':
      return (
        <MessageScreen
          icon="tab"
          title="Take Log is open in another tab"
          detail="Close that tab, and this one will carry on."
        />
      );
    case 'newer':
      return (
        <MessageScreen
          icon="update"
          title="This log is from a newer version"
          detail="Update Take Log to open it. Nothing has been changed."
        />
      );
    case 'failed':
      return (
        <MessageScreen
          icon="database-alert-outline"
          title="The log won’t open"
          detail={`Nothing has been changed or deleted. Free some storage, then try again.\n${launch.cause}`}>
          <WordKey name="Try again" tone="action" onPress={() => void reloadAppAsync()} />
        </MessageScreen>
      );
  }
}
