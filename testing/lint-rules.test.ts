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

test('lint refuses controls that click, inset shadows and text that shrinks by itself', () => {
  const code = `import { Pressable, TouchableOpacity, Text } from 'react-native';
export { RectButton } from 'react-native-gesture-handler';
export const controls = [Pressable, TouchableOpacity];
export const words = <Text adjustsFontSizeToFit onPress={() => {}} />;
export const rim = { boxShadow: \`inset 0 0 0 \${controls.length}px\` };
`;
  expect(brokenRules('src/screens/sample.tsx', code)).toEqual([
    ...Array(3).fill('no-restricted-imports'),
    ...Array(3).fill('no-restricted-syntax'),
  ]);
});

test('lint refuses React and the theme in a command', () => {
  expect(brokenRules('src/commands/sample.ts', "export { useState } from 'react';\n")).toEqual([
    'no-restricted-imports',
  ]);
  expect(brokenRules('src/commands/sample.ts', "export { space } from '@/theme/metrics';\n")).toEqual([
    'import/no-restricted-paths',
  ]);
});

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
