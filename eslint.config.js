import reactNative from '@react-native/eslint-config/flat';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescript from 'typescript-eslint';
import {appRules} from './scripts/lint/appRules.js';
import {importRules, testFiles} from './scripts/lint/importRules.js';

export default defineConfig(
  globalIgnores([
    '**/.cache',
    'app/{android,ios,vendor}',
    'dist',
    'playwright-report',
    'test-results',
  ]),
  {files: ['app/**/*.{ts,tsx}'], extends: [reactNative]},
  {
    files: ['**/*.{js,mjs,cjs,ts,mts,tsx}'],
    extends: [typescript.configs.recommended],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      // `void promise` is how a handler says that it does not wait.
      'no-void': 'off',
      'no-warning-comments': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {
          argsIgnorePattern: '^_',
          destructuredArrayIgnorePattern: '^_',
          ignoreRestSiblings: true,
        },
      ],
      // React Navigation's types are extended by declaration merging.
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    // Metro, Babel and Jest load CommonJS.
    files: ['app/**/*.{js,cjs}', ...testFiles],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    // Redux's types say "nothing added" with `{}`.
    files: ['app/store/**/*.ts'],
    rules: {'@typescript-eslint/no-empty-object-type': 'off'},
  },
  importRules,
  appRules,
);
