import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { radius, space } from '@/theme/metrics';
import { themed, usePalette } from '@/theme/theme';

import { Covered } from './covered';
import { ModalFrame } from './modal-frame';
import { FlatButton } from './row';
import { noteViewChange } from './stray-taps';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  action: string;
  cancel?: string;
}

interface Asked extends Question {
  answer: (confirmed: boolean) => void;
}

const useDialog = create<{ asked?: Asked; working?: string }>(() => ({}));
// Progress can come and go before it is ever drawn.
useDialog.subscribe(noteViewChange);

/** Asks before something that cannot be taken back. */
export function confirm(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  useDialog.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useDialog.setState({ asked: undefined });
      resolve(confirmed);
    };
    useDialog.setState({ asked: { ...question, answer } });
  });
}

/** Answers no to the question that is showing, if there is one. */
export function withdrawQuestion(): void {
  useDialog.getState().asked?.answer(false);
}

/** Shows progress, and holds the app still, while a file is read or written. */
export async function withProgress<T>(working: string, work: () => Promise<T>): Promise<T> {
  useDialog.setState({ working });
  try {
    // Lets the progress paint before the work takes the thread.
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    return await work();
  } finally {
    useDialog.setState({ working: undefined });
  }
}

function DialogFrame({
  title,
  onDismiss,
  children,
}: {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalFrame role="alertdialog" title={title} onDismiss={onDismiss} style={styles.scrim}>
      <View style={[styles.box, { marginTop: top, marginBottom: bottom }]}>{children}</View>
    </ModalFrame>
  );
}

function Confirmation({ title, message, action, cancel = 'Cancel', answer }: Asked): ReactElement {
  const styles = useStyles();
  return (
    <DialogFrame title={title} onDismiss={() => answer(false)}>
      {/* Long words scroll, and the buttons stay in view. */}
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.words}>
        <Text role="heading" kind="heading">
          {title}
        </Text>
        <Text ink="secondary">{message}</Text>
      </ScrollView>
      <View style={styles.buttons}>
        <FlatButton name={cancel} ink="text" onPress={() => answer(false)} />
        <FlatButton name={action} ink="destructive" onPress={() => answer(true)} />
      </View>
    </DialogFrame>
  );
}

function Progress({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <DialogFrame title={title} onDismiss={() => {}}>
      <View style={styles.progress}>
        <ActivityIndicator aria-label={title} color={usePalette().action} />
        <Text kind="label">{title}</Text>
      </View>
    </DialogFrame>
  );
}

export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const { asked, working } = useDialog();
  return (
    <Covered by={asked ? <Confirmation {...asked} /> : working !== undefined && <Progress title={working} />}>
      {children}
    </Covered>
  );
}

const useStyles = themed((palette) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.l,
    backgroundColor: palette.scrim,
  },
  box: {
    flexShrink: 1,
    padding: space.s,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  scroller: { flexGrow: 0 },
  words: { gap: space.s, padding: space.l },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.l, padding: space.l },
}));
