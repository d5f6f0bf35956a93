import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const under = (root, folders) => folders.map((folder) => `./${root}/${folder}`);
const TOOLING = ['./dev', './test', './bench', './scripts'];
const VIEWS = under('app/src', ['screens', 'components']);
const FEATURES = under('server/src', [
  'accounts',
  'billing',
  'charts',
  'week',
  'calendar',
  'dreams',
  'books',
]);

// Each `target` may not import from its `from`.
const ONE_WAY_IMPORTS = [
  { target: './domain', from: ['./app', './server', ...TOOLING] },
  { target: './server', from: ['./app', ...TOOLING] },
  { target: './app', from: ['./server', ...TOOLING] },
  { target: './dev', from: ['./test', './bench'] },
  { target: './app/src/services', from: './app/src/store' },
  {
    target: under('app/src', ['services', 'store']),
    from: [...VIEWS, ...under('app/src', ['navigation', 'helpers/hooks'])],
  },
  { target: under('app/src', ['components', 'helpers']), from: './app/src/screens' },
  { target: VIEWS, from: './app/src/services' },
  { target: under('server/src', ['sky', 'privacy', 'db', 'mail']), from: FEATURES },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', '.data', 'app/android', 'app/ios']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: ONE_WAY_IMPORTS }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
    },
  },
  {
    files: ['{app,domain,server,dev,scripts,bench}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: ['./tsconfig.json', './app/tsconfig.json'] } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks, i18next },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', 'title', 'subtitle', 'text', 'message', 'hint', 'placeholder'],
          },
        },
      ],
    },
  },
  { files: ['{app,domain,server}/src/**'], rules: { 'no-console': 'error' } },
  // Metro, Babel, Jest and Expo load their settings as CommonJS.
  {
    files: ['app/**/*.js', '**/*.cjs', 'test/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
);
