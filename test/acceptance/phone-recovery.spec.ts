import { expect, expectNoAccessibilityViolations, setPhoneNetwork, test } from './support/fixtures';
import { getButton, getStatusPanel, getVisibleText, startOnJob } from './support/phone';

test('a screen that crashes leads back to Today with the queue intact', async ({ phone }) => {
  await startOnJob(phone);
  await setPhoneNetwork('offline');
  // The first history row needs a new date format, whereas the one for Today is already cached.
  await phone.evaluate(() => {
    Intl.DateTimeFormat = function () {
      throw new Error('Injected render error');
    };
  });

  await getButton(phone, 'Arrived').click();
  await expect(getVisibleText(phone, 'Something went wrong')).toBeVisible();
  await expectNoAccessibilityViolations(phone);
  await getButton(phone, 'Back to Today').click();

  await expect(phone.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(getStatusPanel(phone)).toContainText('1 pending');
});

test('an unreadable keystore offers a retry instead of Activation', async ({ phone }) => {
  await phone.addInitScript(() => {
    const createTransaction = IDBDatabase.prototype.transaction;
    IDBDatabase.prototype.transaction = function (...parameters) {
      if (!window.isKeystoreReadable) throw new Error('Injected keystore error');
      return createTransaction.apply(this, parameters);
    };
  });
  await phone.goto('/');
  await expect(getVisibleText(phone, 'Cannot open your data')).toBeVisible();
  await expectNoAccessibilityViolations(phone);

  await phone.evaluate(() => (window.isKeystoreReadable = true));
  await getButton(phone, 'Try again').click();

  await expect(phone.getByLabel('Activation code')).toBeVisible();
});

test('an unknown link leads to the first screen', async ({ phone }) => {
  await phone.goto('/no/such/screen');
  await expect(getVisibleText(phone, 'Page not found')).toBeVisible();
  await expectNoAccessibilityViolations(phone);

  await getButton(phone, 'Go to the start').click();

  await expect(phone.getByLabel('Activation code')).toBeVisible();
});
