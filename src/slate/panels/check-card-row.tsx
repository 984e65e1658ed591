import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { checkCardRoute } from '@/components/navigation';
import { Chevron, Row } from '@/components/row';

interface CheckCardRowProps {
  dayId: string;
  /** For a panel with a form, which saves or asks before it is left. */
  finish?: (leave: () => void) => void;
  onClose: () => void;
}

export function CheckCardRow({ dayId, finish, onClose }: CheckCardRowProps): ReactElement {
  const open = (): void => {
    onClose();
    router.navigate(checkCardRoute(dayId));
  };
  return (
    <Row
      title="Check card"
      icon="playlist-check"
      end={<Chevron />}
      onPress={finish ? () => finish(open) : open}
    />
  );
}
