import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { radius, space } from '@/theme/metrics';
import { themed, usePalette } from '@/theme/theme';

import { Covered } from './covered';
import { ModalFrame } from './modal-frame';
import { FlatButton } from './row';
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

/** Asks before something that cannot be taken back. */
export function confirm(question: Question): Promise<boolean> {
  Keyboard.dismiss();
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
  return (
    <ModalFrame role="alertdialog" title={title} onDismiss={onDismiss} style={styles.scrim}>
      <ScrollView style={styles.box} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </ModalFrame>
  );
}

function Confirmation({ title, message, action, cancel = 'Cancel', answer }: Asked): ReactElement {
  const styles = useStyles();
  return (
    <DialogFrame title={title} onDismiss={() => answer(false)}>
      <View style={styles.words}>
        <Text role="heading" kind="heading">
          {title}
        </Text>
        <Text ink="secondary">{message}</Text>
      </View>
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
    paddingHorizontal: space.l,
    paddingVertical: 2 * space.xl,
    backgroundColor: palette.scrim,
  },
  box: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  content: { padding: space.s },
  words: { gap: space.s, padding: space.l },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.l, padding: space.l },
}));
