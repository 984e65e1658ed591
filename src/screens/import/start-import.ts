import { router } from 'expo-router';
import { create } from 'zustand';

import { withProgress } from '@/components/dialog';
import { showToast } from '@/components/toast';
import { completeFile, type Arrivals } from '@/domain/transfer/arrivals';
import type { ImportReview } from '@/domain/transfer/import-review';
import { FileRefusal, INVALID_FILE, readProjectFile } from '@/domain/transfer/read-file';
import { files } from '@/platform/files';
import { logbook } from '@/store/launch';
import { previewImport } from '@/store/transfer';

export interface PendingImport {
  arrivals: Arrivals;
  review: ImportReview;
}

export const usePendingImport = create<{ pending?: PendingImport }>(() => ({}));

/** Picks and checks a file, then opens Import Review. Nothing is written yet. */
export async function startImport(): Promise<void> {
  try {
    const picked = await files.pick();
    if (!picked) return;
    const pending = await withProgress('Reading the file', async () => {
      const arrivals = completeFile(await readProjectFile(picked));
      return { arrivals, review: await previewImport(logbook(), arrivals) };
    });
    usePendingImport.setState({ pending });
    router.navigate('/import');
  } catch (error) {
    showToast({
      isError: true,
      ...(error instanceof FileRefusal
        ? { message: INVALID_FILE, detail: error.message }
        : { message: 'Couldn’t read the file', detail: 'Save it to this device, then try again.' }),
    });
  }
}
