import js from '@eslint/js';
import lingui from 'eslint-plugin-lingui';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Tests and tool configuration are outside every tsconfig, so they are linted without type information. */
const UNTYPED_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/test/**', '**/*.config.ts'];

export default defineConfig(
  globalIgnores([
    '**/{dist,.cache,.expo,test-results,playwright-report}/',
    'apps/mobile/{android,ios,src/i18n/generated}/',
    'apps/server/migrations/snapshots/',
    'apps/server/src/database/contract.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...UNTYPED_FILES, 'apps/server/migrations/**'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      // Tests are linted without types, so no-floating-promises does not cover this case.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'fc.assert returns a promise. Without await, a failing property does not fail its test.',
        },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends', allowWithName: '^Adapters$' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true, ignoreUsingDeclarations: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.cjs', '{apps/mobile,dev/app}/**/*.js'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/mobile/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['{apps/mobile,apps/admin,dev/app}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: UNTYPED_FILES,
    extends: [lingui.configs['flat/recommended']],
    // Interface text is Ukrainian, so a string without a Cyrillic word is an identifier.
    rules: { 'lingui/no-unlocalized-strings': ['error', { ignore: ['^(?![\\s\\S]*[\\u0400-\\u04ff]{3})'] }] },
  },
);
