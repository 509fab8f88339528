import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', 'vitest.config.ts'];
const COLOR_PATTERN = String.raw`/#[0-9a-fA-F]{3,8}\b|\b(rgb|hsl)a?\(|\boklch\(/`;

function forbidDirectories(...directories) {
  return {
    regex: `^((\\.\\./)+|@glazeday/)(${directories.join('|')})/`,
    message: 'Imports run one way: dev/ and test/ → phone/, office/ and functions/ → domain/.',
  };
}

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const OUTSIDE_PHONE = forbidDirectories('dev', 'test', 'office', 'functions');
const OUTSIDE_FUNCTIONS = forbidDirectories('dev', 'test', 'phone', 'office');
const FIREBASE = { regex: '^@?firebase', message: 'Only phone/src/backend imports Firebase.' };
const USER_INTERFACE = {
  regex: '^(react|expo|@react-native)',
  message: 'This code must run in Node.js, without React or Expo.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.build', 'tmp', '{phone,dev/device}/{ios,android}']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    // Metro, Babel, Tailwind and Jest load these config files as CommonJS.
    files: ['phone/**/*.js', 'dev/{phone,device}/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['{phone,office,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },

  restrictImports(
    ['domain/**'],
    [
      forbidDirectories('dev', 'test', 'phone', 'office', 'functions'),
      { regex: '^(@?firebase|node:)', message: 'domain/ has no Firebase and no I/O.' },
      USER_INTERFACE,
    ],
  ),
  restrictImports(['office/**'], [forbidDirectories('dev', 'test', 'phone', 'functions')]),
  restrictImports(['functions/**'], [OUTSIDE_FUNCTIONS]),
  restrictImports(
    ['functions/src/features/*/*'],
    [OUTSIDE_FUNCTIONS, { regex: '^\\.\\./[^.]', message: 'Features share code through core/.' }],
  ),
  restrictImports(['phone/**'], [OUTSIDE_PHONE]),
  restrictImports(['phone/**'], [OUTSIDE_PHONE, FIREBASE], ['phone/src/backend/**']),
  restrictImports(['phone/src/{sync,storage}/**'], [OUTSIDE_PHONE, FIREBASE, USER_INTERFACE]),

  {
    files: ['{phone,office}/**/*.{js,ts,tsx}'],
    ignores: [...TEST_FILES, 'phone/src/theme/palette.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Use a colour role from the theme instead of a colour literal.',
        },
      ],
    },
  },
);
