import { screen, startApp, tap } from '@testing/phone';

import { dependencies } from '../../../package.json';
import licences from './licences.generated';

const textOf = (name) =>
  licences.libraries
    .find((work) => work.name === name)
    .text.map((place) => licences.paragraphs[place])
    .join(' ');
const words = (text) => text.trim().split(/\s+/).join(' ');

test.each([
  [
    'Doto',
    /The Doto Project Authors.*SIL OPEN FONT LICENSE Version 1.1.*OTHER DEALINGS IN THE FONT SOFTWARE/,
  ],
  ['IBM Plex Mono', /IBM Corp.*OTHER DEALINGS IN THE FONT SOFTWARE/],
  ['Material Design Icons', /Pictogrammers.*Apache License.*END OF TERMS AND CONDITIONS/],
  ['abort-controller', /Copyright.*Permission is hereby granted.*OTHER DEALINGS IN THE SOFTWARE/],
])('About shows the whole licence of %s', async (name, text) => {
  await startApp({ url: '/about' });
  await tap(name);
  expect(screen.getByTestId('licence-text')).toHaveTextContent(text);
});

test('every library of the app is listed, with those that it needs and without build tools', () => {
  const listed = licences.libraries.map(({ name }) => name);
  expect(Object.keys(dependencies).filter((name) => !listed.includes(name))).toEqual([
    'expo-build-properties',
  ]);
  expect(listed).toEqual(expect.arrayContaining(['scheduler', '@babel/runtime', 'wa-sqlite']));
  expect(listed.filter((name) => /^(metro|jest|@babel\/core|@expo\/cli)$/.test(name))).toEqual([]);
});

test('a licence is its package’s file word for word, or else its monorepo’s or the standard one', () => {
  const file = jest.requireActual('node:fs').readFileSync('node_modules/zod/LICENSE', 'utf8');
  expect(textOf('zod')).toBe(words(file));
  expect(textOf('expo-router')).toMatch(/650 Industries.*Permission is hereby granted/);
  expect(licences.libraries.filter(({ name }) => !/warrant/i.test(textOf(name)))).toEqual([]);
  expect(licences.paragraphs.filter((paragraph) => /<year>|<owner>/.test(paragraph))).toEqual([]);
});
