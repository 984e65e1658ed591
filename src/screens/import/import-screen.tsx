import { useEffect, useState, type ReactElement } from 'react';

import { applyImport, type Imported } from '@/commands/import';
import { reverse } from '@/commands/reversal';
import { withProgress } from '@/components/dialog';
import { goBack } from '@/components/navigation';
import { carryToast, dismissToast, showToast } from '@/components/toast';
import type { Choices } from '@/domain/transfer/import-plan';
import { announce } from '@/platform/announce';
import { logbook } from '@/store/launch';
import { OverLimit } from '@/store/limits';

import { MissingScreen } from '../trouble/missing-screen';
import { ReviewScreen } from './review-screen';
import { forgetImport, usePendingImport, type PendingImport } from './start-import';
import { SummaryScreen } from './summary-screen';

function showFailure(message: string, error: unknown): void {
  const detail = error instanceof OverLimit ? error.message : 'Free some storage, then try again.';
  showToast({ isError: true, message, detail });
}

function undoImport({ reversal }: Imported): void {
  withProgress('Undoing the import', () => reverse(logbook(), reversal)).then(
    () => {
      showToast({ message: 'Import undone' });
      carryToast();
      goBack();
    },
    (error) => showFailure('Couldn’t undo the import. It still stands.', error),
  );
}

function Import({ pending }: { pending: PendingImport }): ReactElement {
  const [imported, setImported] = useState<Imported>();
  useEffect(() => () => forgetImport(pending), [pending]);
  if (imported) return <SummaryScreen summary={imported.summary} onUndo={() => undoImport(imported)} />;

  const apply = (choices: Choices): void => {
    dismissToast();
    withProgress('Importing', () => applyImport(logbook(), pending, choices)).then(
      (applied) => {
        setImported(applied);
        announce('Imported');
      },
      (error) => showFailure('Couldn’t import. Nothing has changed.', error),
    );
  };
  return <ReviewScreen file={pending} onApply={apply} />;
}

export function ImportScreen(): ReactElement {
  const { pending } = usePendingImport();
  // The key gives a second file a fresh review, without the choices made for the first.
  return pending ? <Import key={pending.serial} pending={pending} /> : <MissingScreen what="import" />;
}
