import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { openFile, type OpenedFile } from '@/commands/import';
import { withdrawQuestion, withProgress } from '@/components/dialog';
import { dismissToast, showToast } from '@/components/toast';
import { FileRefusal, INVALID_FILE } from '@/domain/transfer/read-file';
import type { IncomingFile } from '@/platform/file-exchange';
import { files } from '@/platform/files';
import { logbook } from '@/store/launch';
import { flushTyping } from '@/store/typing';

export interface PendingImport extends OpenedFile {
  /** Counts the files that have arrived since launch. */
  serial: number;
}

export const usePendingImport = create<{ pending?: PendingImport }>(() => ({}));

let newestSerial = 0;

/** Lets a reviewed file go, unless another has taken its place. */
export function forgetImport(pending: PendingImport): void {
  if (usePendingImport.getState().pending === pending) usePendingImport.setState({ pending: undefined });
}

function showFailure(error: unknown): void {
  showToast({
    isError: true,
    ...(error instanceof FileRefusal
      ? { message: INVALID_FILE, detail: error.message }
      : { message: 'Couldn’t read the file', detail: 'Save it to this device, then try again.' }),
  });
}

/** Checks a file, then opens Import Review over whatever is showing. Nothing is written yet. */
export async function reviewFile(file: IncomingFile): Promise<void> {
  const serial = ++newestSerial;
  flushTyping();
  Keyboard.dismiss();
  dismissToast();
  withdrawQuestion();
  try {
    const pending = await withProgress('Reading the file', async () => ({
      serial,
      ...(await openFile(logbook(), file)),
    }));
    // A slow file must not replace one that came after it.
    if (serial !== newestSerial) return;
    usePendingImport.setState({ pending });
    router.navigate('/import');
  } catch (error) {
    showFailure(error);
  } finally {
    file.release();
  }
}

export function startImport(): Promise<void> {
  return files.pick().then((file) => file && reviewFile(file), showFailure);
}
