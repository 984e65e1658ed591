import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/theme/metrics';
import { themed } from '@/theme/theme';

import { Row } from './row';
import { Text } from './text';

interface ToggleRowProps {
  title: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, since a system switch is smaller than a thumb. */
export function ToggleRow({ title, on, onChange }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={on}
      title={title}
      onPress={() => onChange(!on)}
      end={
        <>
          <Text kind="tag">{on ? 'On' : 'Off'}</Text>
          <View style={[styles.track, on && styles.on]}>
            <View style={styles.knob} />
          </View>
        </>
      }
    />
  );
}

const useStyles = themed((palette) => ({
  track: { width: 52, padding: space.xs, borderRadius: radius.pill, backgroundColor: palette.track },
  on: { alignItems: 'flex-end', backgroundColor: palette.selected },
  knob: { width: space.xl, height: space.xl, borderRadius: radius.pill, backgroundColor: palette.knob },
}));
