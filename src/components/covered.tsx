import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Puts its children out of reach of fingers, keyboards and screen readers while `by` shows over them. */
export function Covered({ by, children }: { by: ReactNode; children: ReactNode }): ReactElement {
  const covered = Boolean(by);
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={covered}
        {...(Platform.OS === 'web' && { inert: covered })}
        style={styles.fill}>
        {children}
      </View>
      {by}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
