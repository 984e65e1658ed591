import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { watchForErrors } from './uncaught';

type Cell = 'scene' | 'shot' | 'take' | 'camera' | 'file';
type Rating = 'Good' | 'Bad' | 'Circle';

/** A name may go on after a comma. */
function named(name: string): RegExp {
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

/** Uses the app as a person does, finding controls as a screen reader would. */
export class App {
  private lastTouch = { across: 0, down: 0, at: 0 };

  constructor(readonly page: Page) {
    watchForErrors(page.context());
  }

  button(name: string): Locator {
    return this.page.getByRole('button', { name: named(name) });
  }

  option(name: string): Locator {
    return this.page.getByRole('radio', { name: named(name) });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  shown(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  get rows(): Locator {
    return this.shown('take-row');
  }

  get toast(): Locator {
    return this.shown('toast');
  }

  /** The row whose accessible name starts with this. */
  row(start: string): Locator {
    return this.rows.and(this.button(start));
  }

  async tap(...names: string[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  async confirm(action: string): Promise<void> {
    await this.page.getByRole('alertdialog').getByRole('button', { name: action }).click();
  }

  async createProject(name: string, others: Record<string, string> = {}): Promise<void> {
    await this.tap('New project');
    await this.fill({ Name: name, ...others });
    await this.tap('Save');
  }

  async addDay(values: Record<string, string> = {}): Promise<void> {
    await this.tap('Add Day');
    await this.fill(values);
    await this.tap('Save');
  }

  async openDay(day: string): Promise<void> {
    await this.tap(day);
    await this.button('Good').waitFor();
  }

  /** From Projects to the slate of a new project's first day. */
  async startShoot(name = 'Night Swim', lastFile?: string): Promise<void> {
    await this.createProject(name);
    await this.tap(name);
    await this.addDay({ Date: '2025-03-04' });
    await this.openDay('Day 1');
    if (lastFile) await this.edit('file', { 'Last file on the card': lastFile });
  }

  async open(cell: Cell): Promise<void> {
    await this.shown(`slate-${cell}`).click();
  }

  async edit(cell: Cell, values: Record<string, string>): Promise<void> {
    await this.open(cell);
    await this.fill(values);
    await this.tap('Done');
  }

  async log(...ratings: Rating[]): Promise<void> {
    await this.tap(...ratings);
  }

  get undoKey(): Locator {
    return this.shown('undo-key');
  }

  async undo(times = 1): Promise<void> {
    for (let time = 0; time < times; time++) await this.undoKey.click();
  }

  cameraSwitch(camera: string): Locator {
    return this.page.getByRole('switch', { name: `Camera ${camera}` });
  }

  /** Adds the next camera, and sets the last file on its card if one is given. */
  async addCamera(lastFile?: string): Promise<void> {
    await this.tap('Day menu', 'Cameras', 'Add camera', 'Done');
    if (!lastFile) return;
    await this.shown('slate-file').last().click();
    await this.fill({ 'Last file on the card': lastFile });
    await this.tap('Done');
  }

  /** A deliberate touch: one near the last waits until it cannot be the second half of a double tap. */
  async touchOn(control: Locator): Promise<void> {
    await control.tap({ trial: true });
    const { x, y, width, height } = (await control.boundingBox())!;
    const [across, down] = [x + width / 2, y + height / 2];
    const { at, ...last } = this.lastTouch;
    if (Math.hypot(across - last.across, down - last.down) < 60)
      await this.page.waitForTimeout(Math.max(at + 520 - Date.now(), 0));
    await control.tap();
    this.lastTouch = { across, down, at: Date.now() };
  }

  async touch(...names: string[]): Promise<void> {
    for (const name of names) await this.touchOn(this.button(name));
  }

  async swipeByTouch(row: Locator): Promise<void> {
    await this.page.waitForTimeout(Math.max(this.lastTouch.at + 520 - Date.now(), 0));
    const box = (await row.boundingBox())!;
    const devtools = await this.page.context().newCDPSession(this.page);
    for (const [step, x] of [170, 150, 120, 80, 40, 10].entries()) {
      const touchPoints = [{ x: box.x + x, y: box.y + box.height / 2 }];
      await devtools.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await devtools.detach();
  }

  /** Taps the row's name, since its middle may be the rating's own button. */
  async openTake(row: Locator): Promise<void> {
    await row.click({ position: { x: 20, y: 20 } });
  }

  async swipe(row: Locator): Promise<void> {
    const box = (await row.boundingBox())!;
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + 160, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + 10, y, { steps: 6 });
    await this.page.mouse.up();
  }

  /** Lets the last write finish, as the time that a person takes would. */
  async settle(): Promise<void> {
    await this.page.waitForTimeout(250);
  }

  async restart(): Promise<void> {
    await this.settle();
    await this.page.reload();
  }

  async goHome(): Promise<void> {
    await this.settle();
    await this.page.goto(new URL('/', this.page.url()).href);
    await this.button('Menu').waitFor();
  }

  /** From a project's screen. */
  async export(
    action: 'Export project file' | 'Export report',
    day?: string,
  ): Promise<{ name: string; text: string }> {
    await this.tap(action);
    if (day) await this.option(day).click();
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap('Share')]);
    await this.tap('Done');
    return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
  }

  /** From Projects, as far as the review or the refusal. */
  async pick(file: { name: string; text: string | Buffer } | string): Promise<void> {
    await this.tap('Menu');
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap('Import')]);
    await chooser.setFiles(
      typeof file === 'string' ? file : { name: file.name, mimeType: '', buffer: Buffer.from(file.text) },
    );
  }

  async import(file: Parameters<App['pick']>[0]): Promise<void> {
    await this.pick(file);
    await this.tap('Apply', 'Done');
  }

  async expectSlate(values: Partial<Record<Cell, string>>): Promise<void> {
    for (const [cell, value] of Object.entries(values))
      await expect(this.shown(`slate-${cell}`)).toHaveText(value);
  }

  /** The rows' accessible names from the top of the screen down. The list reuses rows, so page order is no guide. */
  rowNames(): Promise<(string | null)[]> {
    return this.rows.evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.ariaLabel),
    );
  }

  async expectRows(names: string[]): Promise<void> {
    await expect.poll(() => this.rowNames()).toEqual(names);
  }
}
