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

const NOT_ON_PHONES = "Phones don't have it. Put it behind the Platform, or do without.";
/** What React Native adds to the language, of all that browsers and Node have. */
const PHONE_GLOBALS = /^(console|requestAnimationFrame|(set|clear)(Timeout|Interval))$/;
const missingGlobals = Object.keys({...globals.browser, ...globals.node})
  .filter(name => !PHONE_GLOBALS.test(name))
  .concat('Intl', 'Iterator')
  .map(name => ({name, message: NOT_ON_PHONES}));
const missingMethods = ['toSorted', 'groupBy', 'fromAsync'].map(property => ({
  property,
  message: NOT_ON_PHONES,
}));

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
  forbid(['src/{screens,components,navigation}/**'], storage, upward('services', 'functions'), {
    regex: '^react-native$',
    importNames: ['Alert', 'BackHandler', 'SafeAreaView'],
    message: "It doesn't work on both phones and in browsers. A shared component or hook does.",
  }),
  forbid(['src/{hooks,store}/**'], storage, upward('screens', 'components', 'functions')),
  forbid(['src/services/**'], upward('screens', 'components', 'hooks', 'store', 'functions')),
  forbid(['domain/**'], upward('src', 'functions'), {
    regex: '^(react|firebase|node:)',
    message: 'The domain is pure.',
  }),
  {
    files: ['index.js', 'App.tsx', 'src/**', 'domain/**'],
    ignores: ['src/platform/web/**'],
    rules: {
      'no-restricted-globals': ['error', {globals: missingGlobals, checkGlobalObject: true}],
      'no-restricted-properties': ['error', ...missingMethods],
    },
  },
  {
    files: ['domain/**', 'src/{screens,components}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingMethods,
        {object: 'Date', property: 'now', message: "The only clock is the server's."},
      ],
    },
  },
);
