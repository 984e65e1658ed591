import { spawnSync } from 'node:child_process';
import { dirname, join } from 'node:path';

function brokenRules(path, code) {
  const eslint = join(dirname(require.resolve('eslint/package.json')), 'bin/eslint.js');
  const { stdout } = spawnSync(
    process.execPath,
    [eslint, '--stdin', '--stdin-filename', path, '--format', 'json'],
    { input: code, encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test('lint refuses an upward import, React in the rules, and raw colours and font sizes', () => {
  const code = `export { View } from 'react-native';
export { Text } from '@/components/text';
export const ink = '#ff0000';
export const style = { fontSize: 12, color: 'red' };
`;
  expect(brokenRules('src/domain/sample.ts', code)).toEqual([
    'no-restricted-imports',
    'import/no-restricted-paths',
    ...Array(3).fill('no-restricted-syntax'),
  ]);
});
