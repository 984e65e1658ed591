import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsUnsaved } from '@/store/hooks';
import { radius, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export const NOT_SAVED = 'Not saved';

export function Badge({ text, icon = 'alert' }: { text: string; icon?: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name={icon} size="small" ink="action" />
      <Text kind="badge" ink="action">
        {text}
      </Text>
    </View>
  );
}

/** Shows only while the record's last change could not be written. */
export function UnsavedBadge({ id }: { id: string }): ReactElement | null {
  return useIsUnsaved(id) ? <Badge text={NOT_SAVED} /> : null;
}

/** A warning or an error, in words and an icon. */
export function Notice({
  text,
  icon = 'alert',
  urgent = false,
}: {
  text: string;
  icon?: IconName;
  urgent?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role={urgent ? 'alert' : undefined} style={styles.notice}>
      <Icon name={icon} size="small" ink="action" />
      <Text kind="detail" ink="action">
        {text}
      </Text>
    </View>
  );
}

const useStyles = themed((palette) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: palette.action,
    backgroundColor: palette.panel,
  },
  notice: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
}));
