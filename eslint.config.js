const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['api'],
  ['utils', 'theme', 'i18n', 'adapters'],
];

const getSourcePath = (directory) => `./frontend/src/${directory}`;

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((higherDirectory) => ({
      target: layer.map(getSourcePath),
      from: getSourcePath(higherDirectory),
      // The generated API types are the vocabulary of every layer.
      except: ['./generated'],
    })),
);

module.exports = defineConfig([
  globalIgnores([
    'backend/.venv',
    '**/dist',
    '**/.expo',
    'e2e/output',
    'frontend/src/api/generated',
  ]),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin'], ['external']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  // Playwright requires a fixture's first parameter to be a destructuring pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['frontend/src/**', 'frontend/index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './frontend', from: './frontend/dev' },
            {
              target: LAYERS.flat()
                .filter((directory) => directory !== 'adapters')
                .map(getSourcePath),
              from: getSourcePath('adapters'),
              except: ['./types.ts'],
              message: 'Only entry points import adapter implementations.',
            },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          allowTypeImports: true,
          message: 'Metro bundles the whole index. Import from date-fns/<function>.',
        },
        { name: 'zod', message: "Metro bundles all of zod 4's locales. Import from zod/v3." },
      ],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'crypto',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes may lack it. Sort a copy.' },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'Locale', 'NumberFormat', 'PluralRules'],
          message: 'Hermes lacks it. Add a polyfill to i18n/polyfills.ts first.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'Browser concerns belong in frontend/dev.' },
      ],
    },
  },
]);
