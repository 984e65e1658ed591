const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A folder may import only from those after it.
const LAYERS = ['app', 'slate', 'screens', 'components', 'theme', 'commands', 'store', 'platform', 'domain'];
const TESTS = ['**/*.test.*', 'e2e/**', 'testing/**'];

const RAW_COLOUR = '/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*)$|\\s(#[0-9a-f]{3,8}|(rgb|hsl)a?\\()/i';
const THEME_ONLY = [
  { selector: `Literal[value=${RAW_COLOUR}]`, message: 'Take colours from the theme.' },
  { selector: `TemplateElement[value.raw=${RAW_COLOUR}]`, message: 'Take colours from the theme.' },
  { selector: 'Property[key.name=/[cC]olor$/] > Literal.value', message: 'Take colours from the theme.' },
  {
    selector: 'JSXAttribute[name.name=/[cC]olor$|^fill$|^stroke$/] > Literal',
    message: 'Take colours from the theme.',
  },
  { selector: 'Property[key.name=/^(fontSize|lineHeight)$/] Literal', message: 'Take type from the theme.' },
];

const ON_ANY_PHONE = [
  {
    selector:
      ':matches(Literal[value=/(^|[ ,])inset( |$)/], TemplateElement[value.raw=/(^|[ ,])inset( |$)/], Property[key.name="inset"][value.value=true])',
    message: 'Android 9 and older draw no inset shadow. Use a border, an outline or a fill.',
  },
  {
    selector: 'JSXOpeningElement[name.name=/Text$/] > JSXAttribute[name.name=/^on(Long)?Press$/]',
    message: 'Text that is pressed clicks on Android. Put it in a Tappable.',
  },
  {
    selector:
      ':matches(JSXAttribute[name.name="adjustsFontSizeToFit"], Property[key.name="adjustsFontSizeToFit"])',
    message: 'iOS can shrink such text to 4 pt. Work the size out, as fitReadout does.',
  },
];

const SOUNDING = ['react-native', 'react-native-gesture-handler'].map((name) => ({
  regex: `^${name}$`,
  importNamePattern: '^(Pressable|Touchable(Opacity|Highlight|\\w+Feedback)|\\w*Button|Switch)$',
  message: 'This clicks on Android, and a set is quiet. Use Key, Tappable or Touchable from src/components.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: `src/${layer}`,
            from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
            message: `Imports point down this list: ${LAYERS.join(', ')}.`,
          })),
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TESTS],
    rules: { 'no-restricted-syntax': ['error', ...THEME_ONLY, ...ON_ANY_PHONE] },
  },
  {
    files: ['src/**'],
    ignores: ['src/components/touchable.tsx', ...TESTS],
    rules: { 'no-restricted-imports': ['error', { patterns: SOUNDING }] },
  },
  {
    files: ['src/domain/**', 'src/commands/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'Rules and commands use no React and no Expo.' }] },
      ],
    },
  },
  {
    files: ['e2e/*.spec.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@playwright/test',
          importNames: ['test'],
          message: 'The one in ./support/test fails on an uncaught error.',
        },
      ],
    },
  },
  { files: ['**/*.js', ...TESTS], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } } },
]);
