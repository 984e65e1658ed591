import type { Locator } from '@playwright/test';

const HELD_MS = 40;
const STRAY_MS = 500;

interface DoubleTap {
  gap: number;
  /** How far across the control the thumb lands, from 0 to 1. */
  across?: number;
}

/** Two touches on one spot. Each carries its own time, as a screen's do, so a busy machine cannot stretch the gap. */
export async function doubleTap(control: Locator, { gap, across = 0.5 }: DoubleTap): Promise<void> {
  const page = control.page();
  await control.tap({ trial: true });
  await page.waitForTimeout(STRAY_MS);
  const box = (await control.boundingBox())!;
  const touchPoints = [{ x: box.x + box.width * across, y: box.y + box.height / 2 }];
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const [step, after] of [0, HELD_MS, HELD_MS + gap, 2 * HELD_MS + gap].entries()) {
    await page.waitForTimeout(Math.max(start + after - Date.now(), 0));
    await devtools.send('Input.dispatchTouchEvent', {
      ...(step % 2 === 0 ? { type: 'touchStart', touchPoints } : { type: 'touchEnd', touchPoints: [] }),
      timestamp: (start + after) / 1000,
    });
  }
  await devtools.detach();
  // Gives a second action the time to show.
  await page.waitForTimeout(150);
}
