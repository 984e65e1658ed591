import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { useViewChange } from './stray-taps';
import { Text } from './text';

interface MessageProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** The way on. */
  children?: ReactNode;
}

/** An empty state. */
export function Message({ icon, title, detail, children }: MessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <Icon name={icon} size="large" ink="secondary" />
      <Text role="heading" kind="heading" centred>
        {title}
      </Text>
      {detail ? (
        <Text ink="secondary" centred>
          {detail}
        </Text>
      ) : null}
      <View style={styles.action}>{children}</View>
    </View>
  );
}

export function MessageScreen(message: MessageProps): ReactElement {
  const styles = useStyles();
  useViewChange();
  return (
    <SafeAreaView role="main" style={styles.ground}>
      <ScrollView contentContainerStyle={styles.middle}>
        <Message {...message} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themed((palette) => ({
  ground: { flex: 1, backgroundColor: palette.panel },
  middle: { flexGrow: 1, justifyContent: 'center' },
  message: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 400,
    gap: space.s,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  action: { alignSelf: 'stretch', paddingTop: space.m },
}));
