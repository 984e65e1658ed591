import type { BrowserContext, Page } from '@playwright/test';

declare global {
  interface WindowEventMap {
    /** SQLite has finished this statement without an error. */
    transaction: CustomEvent<'BEGIN' | 'COMMIT'>;
  }
  interface Window {
    unansweredCalls: Set<number>;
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

/** Makes pages keep track of their calls to SQLite, for `databaseIdle`. */
export async function watchCalls(target: BrowserContext | Page): Promise<void> {
  await target.addInitScript(() => {
    const send = Worker.prototype.postMessage;
    const forget = ({ data }: MessageEvent): void => void window.unansweredCalls.delete(data.id);
    window.unansweredCalls = new Set();
    Worker.prototype.postMessage = function (this: Worker, message: { id: number }) {
      window.unansweredCalls.add(message.id);
      this.addEventListener('message', forget);
      send.call(this, message);
    };
  });
}

/** Waits until the app's queue has nothing more for SQLite. Each call follows the last answer with no gap. */
export async function databaseIdle(page: Page): Promise<void> {
  await page.waitForFunction(() => window.unansweredCalls.size === 0, undefined, {
    polling: 20,
    timeout: 60_000,
  });
}
