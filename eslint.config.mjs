import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const folders = (...names) => `^(\\.\\.?/)+(${names.join('|')})(/|$)`;
const tooling = {regex: folders('dev', 'test'), message: 'Only dev/ and test/ import from them.'};
const storage = {
  regex: '^(firebase/|@react-native-async-storage)',
  message: 'Only services touch Firebase or storage.',
};
const upward = (...names) => ({
  regex: folders(...names),
  message: 'Imports point one way: screens → hooks and stores → services → domain.',
});
const forbid = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns: [tooling, ...patterns]}]},
});

export default defineConfig(
  {ignores: ['android', 'ios', 'dist', '.local', '**/lib']},
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: {globals: {...globals.node, ...globals.browser}},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'dev/**/*.tsx'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['*.config.js', 'test/**'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  forbid(['App.tsx', 'index.js', 'web/**', 'scripts/**', 'src/**']),
  forbid(['functions/src/**'], upward('src')),
  forbid(['src/{screens,components,navigation}/**'], storage, upward('services', 'functions')),
  forbid(['src/{hooks,store}/**'], storage, upward('screens', 'components', 'functions')),
  forbid(['src/services/**'], upward('screens', 'components', 'hooks', 'store', 'functions')),
  forbid(['domain/**'], upward('src', 'functions'), {
    regex: '^(react|firebase|node:)',
    message: 'The domain is pure.',
  }),
  {
    files: ['domain/**', 'src/{screens,components}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {object: 'Date', property: 'now', message: "The only clock is the server's."},
      ],
    },
  },
);
