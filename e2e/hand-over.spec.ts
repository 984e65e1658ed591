import { writeFile } from 'node:fs/promises';

import { plainDay, plainFile, plainTake } from '../testing/files';
import { expect, test } from './support/test';

const project = (name) =>
  JSON.stringify(plainFile([plainDay('d1', 1, [plainTake('t1', '4', 1, 'good', 'C0001')])], { name }));

/** Drops a real file through the browser, which gives no drop unless the page accepts the drag. */
async function drop(page, text, name = 'attachment.json') {
  const path = test.info().outputPath(name);
  await writeFile(path, text);
  const browser = await page.context().newCDPSession(page);
  const data = { items: [], files: [path], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'])
    await browser.send('Input.dispatchDragEvent', { type, x: 100, y: 100, data });
}

test('a dropped file opens its review over a form, and a second replaces it', async ({ app, page }) => {
  await app.tap('New project');
  await app.fill({ Name: 'Half typed' });
  await drop(page, 'Dear editor,', 'letter.txt');
  await expect(app.toast).toContainText("This file isn't a valid project file");
  await drop(page, project('Harbour'), 'first.json');
  await expect(app.text('Harbour')).toBeVisible();
  await page.keyboard.press('Escape');
  await drop(page, project('Quarry'), 'second.json');
  await expect(app.text('Quarry')).toBeVisible();
  await app.tap('Apply');
  await app.shown('import-summary').waitFor();
  await app.tap('Done');
  await expect(app.field('Name')).toHaveValue('Half typed');
  await app.tap('Save');
  await expect(app.shown('project-row')).toHaveText([/Quarry/, /Half typed/]);
});
