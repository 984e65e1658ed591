import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themed } from '@/theme/theme';

import { STRIPES } from './geometry';

const PITCH = 48;

/** The clapper stick along the top of the readout. */
export function Stripes({ width }: { width: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stick}>
      {Array.from({ length: Math.ceil(width / PITCH) }, (_, index) => (
        <View key={index} style={[styles.bar, { left: index * PITCH + 6 }]} />
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  stick: { height: STRIPES, overflow: 'hidden' },
  // Turned and cropped, as Android cannot skew a view.
  bar: {
    position: 'absolute',
    top: -STRIPES,
    width: 20,
    height: 3 * STRIPES,
    transform: [{ rotate: '34deg' }],
    backgroundColor: palette.stripe,
  },
}));
