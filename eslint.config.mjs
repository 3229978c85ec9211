import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const DEV_IMPORTS = { group: ['**/dev/**', '**/test/**'], message: 'Not part of a release.' };
const HERMES_INTL_PROPERTIES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'];
const NO_HERMES = 'Hermes may lack it. Add a polyfill to mobile/index.js first.';

export default defineConfig(
  globalIgnores([
    '**/.venv',
    'core/src/api/generated.ts',
    'dev/.data',
    'mobile/{android,ios}',
    'test-results',
    'web/dist',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['{core,mobile,web,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{mobile,web}/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            DEV_IMPORTS,
            { group: ['react-native*', 'react-dom*'], message: 'core/ is platform-independent.' },
          ],
        },
      ],
    },
  },
  {
    files: ['{core,mobile}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({ name, message: NO_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', allowProperties: HERMES_INTL_PROPERTIES, message: NO_HERMES },
      ],
    },
  },
);
