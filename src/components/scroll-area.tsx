import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { KeyboardAwareScrollView } from '@/platform/keyboard';
import { space, TARGET } from '@/theme/metrics';

import { ToastClearance } from './toast-host';

interface ScrollAreaProps {
  /** With no control inside, the area itself takes the focus so that keys can scroll it. */
  textOnly?: boolean;
  children: ReactNode;
}

/** A scrolling column of cards that keeps the field in use, and its error, above the keyboard. */
export function ScrollArea({ textOnly = false, children }: ScrollAreaProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      tabIndex={textOnly ? 0 : undefined}
      bottomOffset={TARGET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {children}
      <ToastClearance />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.xs },
});
