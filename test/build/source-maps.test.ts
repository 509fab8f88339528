import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { checkBuildOutput } from './source-maps';

const OUTPUT = { directory: 'office/dist', entry: 'office/src/main.tsx' };

function createMap(...sources) {
  return JSON.stringify({ sources });
}

const ENTRY_FILES = { 'main.js': '', 'main.js.map': createMap('../src/main.tsx') };

function getErrors(files) {
  const root = mkdtempSync(path.join(tmpdir(), 'glazeday-build-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  mkdirSync(path.join(root, OUTPUT.directory), { recursive: true });
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(path.join(root, OUTPUT.directory, fileName), content);
  }
  return checkBuildOutput(root, OUTPUT).errors;
}

test('accepts a library that has a dev directory of its own', () => {
  const map = createMap('../../node_modules/library/dev/index.js');

  expect(getErrors({ ...ENTRY_FILES, 'page.js': '', 'page.js.map': map })).toEqual([]);
});

test.each([
  ['../../dev/office/login.ts', 'dev/office/login.ts'],
  ['/test/support/seed.ts', 'test/support/seed.ts'],
  ['../src/page.test.ts', 'office/src/page.test.ts'],
])('refuses the source %s', (source, repositoryPath) => {
  const errors = getErrors({ ...ENTRY_FILES, 'page.js': '', 'page.js.map': createMap(source) });

  expect(errors).toEqual([`office/dist/page.js: contains ${repositoryPath}`]);
});

test.each([
  ['is missing', {}],
  ['is an empty file', { 'page.js.map': '' }],
  ['lists no sources', { 'page.js.map': createMap() }],
])('refuses a bundle whose map %s', (_description, mapFiles) => {
  const errors = getErrors({ ...ENTRY_FILES, 'page.js': '', ...mapFiles });

  expect(errors).toEqual(['office/dist/page.js: source map is missing or empty']);
});

test('refuses an output without bundles', () => {
  expect(getErrors({})).toEqual(['office/dist: no source map lists office/src/main.tsx']);
});
