import { formatActivationCode } from '@glazeday/domain/activation-code';
import { readDocument } from '../support/emulators';
import { seedActivationCode } from '../support/seed';
import { expect, PHONE_ORIGIN, setPhoneNetwork, test } from './support/fixtures';
import { getJobCard, seedInstallerDay, submitActivationCode } from './support/phone';

test('check 1: a valid code opens Today, is marked used and cannot be reused', async ({
  phone,
  page: secondPhone,
}) => {
  const { installer, jobs } = await seedInstallerDay();
  const code = await seedActivationCode(installer.id);

  await phone.goto('/');
  await submitActivationCode(phone, formatActivationCode(code).toLowerCase());

  await expect(getJobCard(phone, jobs[0])).toBeVisible();
  expect((await readDocument('activationCodes', code)).usedAt).not.toBeNull();

  await secondPhone.goto(PHONE_ORIGIN);
  await submitActivationCode(secondPhone, code);

  await expect(secondPhone.getByRole('alert')).toHaveText('Code invalid or expired');
});

test('activation without a network says so and keeps the code', async ({ phone }) => {
  await setPhoneNetwork('offline');
  await phone.goto('/');

  await submitActivationCode(phone, 'ACDE-2345');

  await expect(phone.getByRole('alert')).toHaveText('No connection – activation needs network');
  await expect(phone.getByLabel('Activation code')).toHaveValue('ACDE-2345');
});

test('the activation form explains each invalid field', async ({ phone }) => {
  await phone.goto('/');

  await submitActivationCode(phone, 'ACD', ' ');

  await expect(phone.getByRole('alert')).toHaveText([
    'The code has 8 characters',
    'Fill in this field',
  ]);
});
