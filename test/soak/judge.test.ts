import { STARTER_RULES } from '@glazeday/domain/starter-rules';
import { describe, expect, test } from 'vitest';
import { judgeDay } from './judge';

const ORIGIN = { jobId: 'job', deviceId: 'phone', visit: 1 };
const ARRIVAL = { step: 'arrived', fromStatus: 'scheduled', toStatus: 'on_site', note: null };
const REJECTED = { syncState: 'rejected', toStatus: null };

function buildItem(kind, committedAt, fields = {}) {
  const record = { ...ORIGIN, syncState: 'sent', ...fields };
  return { kind, record, committedAt, fingerprint: `${kind} ${committedAt}` };
}

function buildArrival(committedAt, fields = {}) {
  return buildItem('feedback', committedAt, { ...ARRIVAL, ...fields });
}

function buildEntry({ fingerprint, record: { jobId, deviceId, visit } }) {
  return { fingerprint, expected: { jobId, deviceId, visit }, enteredAt: 5, isAcknowledged: true };
}

function buildOfficeChange(committedAt, field, to) {
  return { jobId: ORIGIN.jobId, committedAt, changes: [{ field, to }] };
}

/** By default, the installer entered exactly `records`, in that order. */
function listViolationTypes(records, { officeChanges = [], ...overrides } = {}) {
  const violations = judgeDay({
    actionLog: records.map(buildEntry),
    server: { jobs: [], records, officeChanges },
    ruleVersions: [{ rules: STARTER_RULES, validFrom: 0, validUntil: Infinity }],
    lockedDeviceIds: [],
    disagreements: [],
    ...overrides,
  });
  return violations.map((violation) => violation.type);
}

const photo = buildItem('photo', 20, { category: 'installation' });
const actionLog = [buildEntry(photo)];

test('items that are stored once and in order pass', () => {
  expect(listViolationTypes([buildArrival(10), photo])).toEqual([]);
});

test('a missing item is lost', () => {
  expect(listViolationTypes([], { actionLog })).toEqual(['lost']);
});

test('an item with an altered field is lost', () => {
  expect(listViolationTypes([buildItem('photo', 20, { visit: 2 })], { actionLog })).toEqual([
    'lost',
  ]);
});

test('an item with other bytes is lost', () => {
  expect(listViolationTypes([{ ...photo, fingerprint: 'other' }], { actionLog })).toContain('lost');
});

test('a missing item of a locked device is not lost', () => {
  expect(listViolationTypes([], { actionLog, lockedDeviceIds: [ORIGIN.deviceId] })).toEqual([]);
});

test('a missing item that the app never acknowledged is not lost', () => {
  const entry = { ...buildEntry(photo), isAcknowledged: false };
  expect(listViolationTypes([], { actionLog: [entry] })).toEqual([]);
});

test('an item that is stored twice is duplicated', () => {
  expect(listViolationTypes([photo, photo], { actionLog })).toEqual(['duplicated']);
});

test('a record that the installer never entered is duplicated', () => {
  expect(listViolationTypes([photo], { actionLog: [] })).toEqual(['duplicated']);
});

test('an item that overtakes an earlier one is misordered', () => {
  expect(listViolationTypes([photo, buildArrival(10)])).toEqual(['misordered']);
});

test('a step that is applied to a later visit is misordered', () => {
  const officeChanges = [buildOfficeChange(8, 'date', '2027-03-01')];
  expect(listViolationTypes([buildArrival(10)], { officeChanges })).toEqual(['misordered']);
});

test('a phone that disagrees with the server is stuck', () => {
  expect(listViolationTypes([], { disagreements: ['One item is pending'] })).toEqual(['stuck']);
});

describe('a rejection', () => {
  const rejection = buildArrival(30, REJECTED);
  const rejectedCompletion = buildArrival(30, {
    ...REJECTED,
    step: 'completed',
    fromStatus: 'on_site',
  });

  function buildRuleRemoval(validFrom, validUntil) {
    const ruleVersions = [
      { rules: STARTER_RULES, validFrom: 0, validUntil: validFrom },
      { rules: [], validFrom, validUntil },
      { rules: STARTER_RULES, validFrom: validUntil, validUntil: Infinity },
    ];
    return { ruleVersions };
  }

  test.each([
    [
      'a cancellation',
      [rejection],
      { officeChanges: [buildOfficeChange(10, 'status', 'cancelled')] },
    ],
    [
      'a reassignment',
      [rejection],
      { officeChanges: [buildOfficeChange(1, 'installerId', 'other')] },
    ],
    ["another phone's step", [buildArrival(10, { deviceId: 'other' }), rejection], {}],
    ['the removal of its rule', [rejection], buildRuleRemoval(10, 20)],
    ['missing evidence', [buildArrival(10), photo, rejectedCompletion], {}],
  ])('is justified by %s', (_description, records, overrides) => {
    expect(listViolationTypes(records, overrides)).toEqual([]);
  });

  test.each([
    ['nothing has changed', [rejection], {}],
    [
      'only the notes were edited',
      [rejection],
      { officeChanges: [buildOfficeChange(10, 'notes', '')] },
    ],
    [
      'the job was cancelled later',
      [rejection],
      { officeChanges: [buildOfficeChange(40, 'status', 'cancelled')] },
    ],
    ['its rule was restored before the tap', [rejection], buildRuleRemoval(1, 2)],
    ['the phone offered the same step twice', [buildArrival(10), rejection], {}],
    [
      'the evidence is complete',
      [buildArrival(10), photo, buildItem('signature', 25), rejectedCompletion],
      {},
    ],
  ])('is wrong if %s', (_description, records, overrides) => {
    expect(listViolationTypes(records, overrides)).toEqual(['wronglyRejected']);
  });
});
