import { getStepRuleId, STARTER_RULES } from '@glazeday/domain/starter-rules';
import { firestore, readCollection, readDocument } from '../support/emulators';
import { seedCompany } from '../support/seed';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { openConsole } from './support/office';

async function openStarterRules(office) {
  await seedCompany();
  await openConsole(office, '/rules');
}

function getCell(office, step, status) {
  return office.getByRole('group', { name: `${step} in status ${status}` });
}

test('a new installation takes the starter rules in one click', async ({ office }) => {
  await openConsole(office, '/rules');

  await office.getByRole('button', { name: 'Use the starter rules' }).click();

  await expect(office.getByText('Step rules saved')).toBeVisible();
  expect(await readCollection('stepRules')).toHaveLength(STARTER_RULES.length);
});

test('allows a step and sets its target and requirement by keyboard', async ({ office }) => {
  await openStarterRules(office);

  await getCell(office, 'Measurements differ', 'Scheduled').getByRole('switch').press('Space');
  for (const key of ['Tab', 'f', 'Tab', 'Space']) await office.keyboard.press(key);
  await office.getByRole('button', { name: 'Save' }).press('Enter');

  await expect(office.getByText('Step rules saved')).toBeVisible();
  expect(
    await readDocument('stepRules', getStepRuleId('scheduled', 'measure_differs')),
  ).toMatchObject({ toStatus: 'follow_up', requiresNote: true });
});

test("the preview shows the phone's buttons for the edited status", async ({ office }) => {
  await openStarterRules(office);

  await getCell(office, 'Completed', 'Follow-up').getByRole('switch').click();

  await expect(
    office.getByRole('region', { name: 'On the phone' }).getByRole('listitem'),
  ).toHaveText(['Arrived', /^Completed.*an installation photo and a signature$/]);
});

test('warns about a status without steps', async ({ office }) => {
  await openStarterRules(office);

  await getCell(office, 'Arrived', 'Follow-up').getByRole('switch').click();

  await expect(office.getByText('“Follow-up” allows no step.')).toBeVisible();
});

test('says so when a colleague changes the rules during an edit', async ({ office }) => {
  await openStarterRules(office);
  await getCell(office, 'Arrived', 'Completed').getByRole('switch').click();

  await firestore.doc(`stepRules/${STARTER_RULES[0].id}`).update({ requiresNote: true });

  await expect(office.getByRole('alert')).toContainText('Someone else has changed the rules');
});

test('accessibility: step rules', async ({ office }) => {
  await openStarterRules(office);
  await getCell(office, 'Arrived', 'Follow-up').getByRole('switch').click();

  await expectNoAccessibilityViolations(office);
});
