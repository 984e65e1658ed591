import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from './support/test';

test('each bundle carries only the five fonts in use', () => {
  const { ios, android } = JSON.parse(readFileSync('dist/metadata.json')).fileMetadata;
  const web = readdirSync('dist', { recursive: true }).filter((name) => name.endsWith('.ttf'));
  const phones = [ios, android].map(({ assets }) => assets.filter(({ ext }) => ext === 'ttf'));
  expect([web, ...phones].map((fonts) => fonts.length)).toEqual([5, 5, 5]);
});
