import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { motion } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

/** Stands in for a screen that is loading. A short wait shows nothing, so that nothing flashes. */
export function Waiting({ name }: { name: string }): ReactElement | null {
  const [overdue, setOverdue] = useState(false);
  const { action } = usePalette();
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), motion.patienceMs);
    return () => clearTimeout(timer);
  }, []);
  return overdue ? (
    <ActivityIndicator aria-label={name} size="large" color={action} style={styles.fill} />
  ) : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
