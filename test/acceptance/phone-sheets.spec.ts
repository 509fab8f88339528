import { addDays } from '@glazeday/domain/calendar';
import { createDefaultRule } from '@glazeday/domain/starter-rules';
import { readCollection } from '../support/emulators';
import { expect, test } from './support/fixtures';
import { cancelJob } from './support/office-commands';
import { addPane, getButton, getStatusPanel, startOnJob } from './support/phone';

async function startOnSheet(phone, stepLabel) {
  const job = await startOnJob(phone, { status: 'on_site' });
  await getButton(phone, stepLabel).click();
  return job;
}

function expectStoredFeedback(expected) {
  return expect.poll(() => readCollection('feedback')).toMatchObject([expected]);
}

test('a follow-up is sent with its note and proposed date', async ({ phone }) => {
  const job = await startOnSheet(phone, 'Follow-up appointment');
  const proposedDate = addDays(job.date, 5);
  const note = '<b>Frame</b> is rotten';

  await getButton(phone, 'Choose a date').click();
  await phone.getByLabel('Proposed date').fill(proposedDate);
  await getButton(phone, /^Use/).click();
  await phone.getByLabel('Note (optional)').fill(note);
  await getButton(phone, 'Send to office').click();

  await expect(phone.getByRole('list', { name: 'History' })).toContainText(note);
  await expectStoredFeedback({ step: 'follow_up', note, proposedDate });
});

test('a step whose rule requires a note is not sent without one', async ({ phone }) => {
  const rule = { ...createDefaultRule('scheduled', 'customer_absent'), requiresNote: true };
  await startOnJob(phone, {}, { rules: [rule] });

  await getButton(phone, 'Customer not found').click();
  await getButton(phone, 'Send to office').click();
  await expect(phone.getByRole('alert')).toHaveText('Fill in this field');

  await phone.getByLabel('Note (required)').fill('Rang twice');
  await getButton(phone, 'Send to office').click();

  await expectStoredFeedback({ step: 'customer_absent', note: 'Rang twice' });
});

test('a pane size that looks like centimetres is questioned before it is sent', async ({
  phone,
}) => {
  await startOnSheet(phone, 'Measurements differ');
  await addPane(phone, { position: 'Kitchen', widthMm: 118, heightMm: 940 });

  await getButton(phone, 'Send to office').click();
  await expect(phone.getByText('Kitchen: 118 × 940 mm is unusually small')).toBeVisible();
  await getButton(phone, 'Correct the sizes').click();
  await phone.getByLabel('Width (mm)').fill('1180');
  await getButton(phone, 'Send to office').click();

  await expectStoredFeedback({ panes: [{ position: 'Kitchen', widthMm: 1180, heightMm: 940 }] });
});

test('closing a sheet with typed text asks first', async ({ phone }) => {
  await startOnSheet(phone, 'Follow-up appointment');
  const noteField = phone.getByLabel('Note (optional)');
  await noteField.fill('Needs scaffolding');

  await getButton(phone, 'Close').click();
  await getButton(phone, 'Keep editing').click();
  await expect(noteField).toHaveValue('Needs scaffolding');

  await getButton(phone, 'Cancel').click({ position: { x: 10, y: 10 } });
  await getButton(phone, 'Discard').click();
  await expect(noteField).toBeHidden();
});

test('a sheet keeps its text when the office cancels the job', async ({ phone }) => {
  const job = await startOnSheet(phone, 'Follow-up appointment');
  await phone.getByLabel('Note (optional)').fill('Needs scaffolding');
  await cancelJob(job);
  await expect(getStatusPanel(phone)).toContainText('Cancelled');

  await getButton(phone, 'Send to office').click();

  await expect(phone.getByRole('alert')).toHaveText('Office changed this job; action not applied');
  await expect(phone.getByLabel('Note (optional)')).toHaveValue('Needs scaffolding');
});
