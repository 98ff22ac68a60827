import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const STAND_IN_IMPORTS = {
  regex: '^\\..*/(dev|test)/',
  message: 'Only test files and dev entries import from dev/ or test/.',
};

/** Forbids `files` to import stand-ins or any module whose path matches `regex`. */
function restrictImports(files, regex, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [STAND_IN_IMPORTS, { regex, message }] }],
    },
  };
}

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, may not implement this.';
const HERMES_MISSING_PROPERTIES = [
  ...['toSorted', 'formatRange', 'isWellFormed', 'toWellFormed'].map((property) => ({ property })),
  ...[
    'Array.fromAsync',
    'Intl.DisplayNames',
    'Intl.DurationFormat',
    'Intl.ListFormat',
    'Intl.Locale',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
    'Intl.Segmenter',
    'Intl.supportedValuesOf',
    'Map.groupBy',
    'Object.groupBy',
    'Promise.withResolvers',
    'RegExp.escape',
    'Symbol.dispose',
  ].map((path) => {
    const [object, property] = path.split('.');
    return { object, property };
  }),
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/public/',
    'apps/mobile/{ios,android}/',
    'test-results/',
  ]),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  typescript.configs.strict,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: [...TEST_FILES, '**/*.js'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },

  restrictImports(
    ['packages/core/src/**'],
    '^(node:|react|expo)|/apps/',
    'Core has no I/O and depends on neither the app nor the server.',
  ),
  restrictImports(['apps/server/src/**'], '/mobile/', 'The server does not depend on the app.'),
  restrictImports(
    ['apps/mobile/index.ts', 'apps/mobile/src/**'],
    '/server/',
    'The app does not depend on the server.',
  ),
  restrictImports(
    ['apps/mobile/src/features/**'],
    '^\\..*/(app|server)/',
    'Features do not depend on routes or the server.',
  ),
  restrictImports(
    ['apps/mobile/src/{data,ui}/**'],
    '^\\..*/(app|features|server)/',
    'The data and ui layers do not depend on routes, features or the server.',
  ),

  {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal'].map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: '__DEV__', message: 'Pass development behaviour in from the dev entry.' },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
    },
  },
);
