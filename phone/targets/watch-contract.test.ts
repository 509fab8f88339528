import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { prioritySchema } from '@glazeday/domain/job';
import { jobStatusSchema } from '@glazeday/domain/statuses';
import {
  parseWatchRequest,
  watchOutcomeSchema,
  watchReplySchema,
  watchSnapshotSchema,
  watchStepSchema,
} from '@glazeday/domain/watch-messages';
import { describe, expect, test } from 'vitest';

const ENUMS = {
  outcomes: watchOutcomeSchema.options,
  statuses: jobStatusSchema.options,
  priorities: prioritySchema.options,
  requirements: watchReplySchema.shape.missing.element.options,
  steps: watchStepSchema.options,
};

function readText(...segments) {
  return readFileSync(path.join(import.meta.dirname, ...segments), 'utf8');
}

function listFiles(directory, pattern) {
  const fileNames = readdirSync(path.join(import.meta.dirname, directory), { recursive: true });
  return fileNames.filter((fileName) => pattern.test(fileName));
}

function readExample(fileName) {
  return JSON.parse(readText('watch-tests/examples', fileName));
}

describe('the examples that the Swift tests use', () => {
  test.each(listFiles('watch-tests/examples', /^snapshot-/))('%s is a snapshot', (fileName) => {
    expect(watchSnapshotSchema.parse(readExample(fileName))).toEqual(readExample(fileName));
  });

  test.each(listFiles('watch-tests/examples', /^reply-/))('%s is a reply', (fileName) => {
    expect(watchReplySchema.parse(readExample(fileName))).toEqual(readExample(fileName));
  });

  test('the refresh request parses', () => {
    const request = readExample('request-refresh.json');

    expect(parseWatchRequest(JSON.stringify(request))).toEqual(request);
  });

  test('the step request parses, with its id in lower case', () => {
    const request = readExample('request-arrived.json');

    expect(parseWatchRequest(JSON.stringify(request))).toEqual({
      ...request,
      id: '0b9e8d7c-6f5a-4b3c-a2d1-e0f9a8b7c6d5',
    });
  });

  test('enums.json lists every value of the schemas', () => {
    expect(readExample('enums.json')).toEqual(ENUMS);
  });
});

describe('the string catalog', () => {
  const { strings } = JSON.parse(readText('watch/Localizable.xcstrings'));

  test('has every text in English and German', () => {
    const incompleteKeys = Object.keys(strings).filter((key) =>
      ['en', 'de'].some((language) => !strings[key].localizations[language]?.stringUnit.value),
    );

    expect(incompleteKeys).toEqual([]);
  });

  test('has every key that the Swift source names', () => {
    const source = listFiles('watch', /\.swift$/).map((file) => readText('watch', file));
    const keys = source.join('').match(/(?<=")(button|day|job|next)\.\w+(?=")/g);

    expect(Object.keys(strings)).toEqual(expect.arrayContaining(keys));
  });

  test('has a text for every value that the watch shows', () => {
    const keys = [
      ...ENUMS.statuses.map((status) => `status.${status}`),
      ...ENUMS.priorities.map((priority) => `priority.${priority}`),
      ...ENUMS.requirements.map((requirement) => `requirement.${requirement}`),
      ...ENUMS.steps.map((step) => `step.${step}`),
    ];
    const hiddenDefaults = ['status.scheduled', 'priority.normal'];

    expect(keys.filter((key) => !(key in strings))).toEqual(hiddenDefaults);
  });
});
