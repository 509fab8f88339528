import { createDefaultRule } from '@glazeday/domain/starter-rules';
import { describe, expect } from 'vitest';
import { TEST_SETTINGS } from '../../../../test/support/builders';
import { readCollection, readDocument } from '../../../../test/support/emulators';
import {
  buildRefusal,
  readAuditEntries,
  readPushedTokens,
  test,
} from '../../../../test/support/office-commands';
import { seedDevice } from '../../../../test/support/seed';

describe('saveSettings', () => {
  test('reads the phone number in the submitted country', async ({ runCommand }) => {
    await runCommand('saveSettings', {
      ...TEST_SETTINGS,
      country: 'AT',
      officePhone: '01 5550123',
    });

    expect(await readDocument('settings', 'company')).toEqual({
      ...TEST_SETTINGS,
      country: 'AT',
      officePhone: '+4315550123',
      revision: 2,
    });
  });

  test('names an unknown time zone and country', async ({ runCommand }) => {
    const input = { ...TEST_SETTINGS, country: 'XX', timeZone: 'Europe/Dresden' };

    await expect(runCommand('saveSettings', input)).rejects.toMatchObject(
      buildRefusal('invalid_input', { country: 'invalid_country', timeZone: 'invalid_time_zone' }),
    );
  });
});

describe('saveStepRules', () => {
  const rule = createDefaultRule('scheduled', 'arrived');

  test('replaces the whole rule set', async ({ runCommand }) => {
    await runCommand('saveStepRules', { rules: [{ ...rule, requiresNote: true }] });

    expect(await readCollection('stepRules')).toEqual([{ ...rule, requiresNote: true }]);
  });

  test('makes every phone pull', async ({ runCommand, installer }) => {
    await seedDevice(installer.id, { pushToken: 'van' });

    await runCommand('saveStepRules', { rules: [rule] });

    expect(await readDocument('settings', 'company')).toEqual({ ...TEST_SETTINGS, revision: 2 });
    expect(await readPushedTokens()).toEqual(['van']);
  });

  test('audits removed rules but not unchanged ones', async ({ runCommand }) => {
    await runCommand('saveStepRules', { rules: [rule] });

    const [entry] = await readAuditEntries('saveStepRules');
    const changedRules = entry.changes.map((change) => change.field);
    expect(changedRules).toContain('on_site.completed');
    expect(changedRules).not.toContain('scheduled.arrived');
  });

  test('refuses two rules for one status and step', async ({ runCommand }) => {
    await expect(runCommand('saveStepRules', { rules: [rule, rule] })).rejects.toMatchObject(
      buildRefusal('invalid_input', { rules: 'invalid_value' }),
    );
  });
});
