import type { ReactElement } from 'react';

import type { IconName } from '@/components/icon';
import { Row } from '@/components/row';
import type { Ink } from '@/theme/colors';

const MARKS = {
  fault: { icon: 'alert', ink: 'action' },
  note: { icon: 'skip-next', ink: 'text' },
  question: { icon: 'help-circle-outline', ink: 'action' },
  match: { icon: 'check-bold', ink: 'good' },
} satisfies Record<string, { icon: IconName; ink: Ink }>;

interface FindingProps {
  mark: keyof typeof MARKS;
  title: string;
  detail: string;
}

/** One thing that the check found. The rows under it say what can be done about it. */
export function Finding({ mark, title, detail }: FindingProps): ReactElement {
  return <Row title={title} detail={detail} icon={MARKS[mark].icon} iconInk={MARKS[mark].ink} />;
}
