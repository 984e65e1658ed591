import { readdirSync, readFileSync, statSync } from 'node:fs';

import { expect, test } from './support/test';

test('each bundle carries only the five fonts in use', () => {
  const { ios, android } = JSON.parse(readFileSync('dist/metadata.json')).fileMetadata;
  const web = readdirSync('dist', { recursive: true }).filter((name) => name.endsWith('.ttf'));
  const phones = [ios, android].map(({ assets }) => assets.filter(({ ext }) => ext === 'ttf'));
  expect([web, ...phones].map((fonts) => fonts.length)).toEqual([5, 5, 5]);
});

test('the fonts weigh at most 0.6 MB', () => {
  const fonts = readdirSync('dist', { recursive: true }).filter((name) => name.endsWith('.ttf'));
  expect(fonts.reduce((sum, name) => sum + statSync(`dist/${name}`).size, 0)).toBeLessThanOrEqual(600_000);
});

test('a launch runs neither zod nor Reanimated, and both still start offline', async ({ app, context }) => {
  // Each leaves a global when it starts.
  const traces = { zod: '__zod_globalConfig', reanimated: '__RUNTIME_KIND' };
  const running = () =>
    app.page.evaluate((all) => Object.keys(all).filter((name) => all[name] in window), traces);
  await app.startShoot();
  await app.log('Good');
  await app.goHome();
  await context.setOffline(true);
  expect(await running()).toEqual([]);

  await app.openDay('Continue');
  expect(await running()).toEqual(['zod']);
  await app.tap('Back', 'Menu', 'Edit Projects');
  await expect.poll(running).toEqual(['zod', 'reanimated']);
});
