const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A folder may import only from those after it.
const LAYERS = ['app', 'slate', 'screens', 'components', 'theme', 'store', 'platform', 'domain'];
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
    rules: { 'no-restricted-syntax': ['error', ...THEME_ONLY] },
  },
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'The rules use no React and no Expo.' }] },
      ],
    },
  },
  { files: ['**/*.js', ...TESTS], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } } },
]);
