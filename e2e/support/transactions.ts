import type { BrowserContext, Page } from '@playwright/test';

declare global {
  interface WindowEventMap {
    /** SQLite has finished this statement without an error. */
    transaction: CustomEvent<'BEGIN' | 'COMMIT'>;
  }
}

/** Makes pages raise a `transaction` event, by listening to the app's messages to its SQLite worker. */
export async function watchTransactions(target: BrowserContext | Page): Promise<void> {
  await target.addInitScript(() => {
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (
      this: Worker,
      message: { id: number; data?: { source?: string } },
    ) {
      const [detail] = /^(BEGIN|COMMIT)/.exec(message.data?.source ?? '') ?? [];
      if (detail) {
        const answered = new AbortController();
        this.addEventListener(
          'message',
          ({ data }) => {
            if (data.id !== message.id) return;
            answered.abort();
            if (!data.error) dispatchEvent(new CustomEvent('transaction', { detail }));
          },
          { signal: answered.signal },
        );
      }
      send.call(this, message);
    };
  });
}
