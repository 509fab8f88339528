import { readCollection } from '../support/emulators';
import { expect, setPhoneNetwork, test } from './support/fixtures';
import { getButton, startOnToday } from './support/phone';

async function requestDeletion(phone) {
  await getButton(phone, 'Account').click();
  await getButton(phone, 'Ask for deletion').click();
  await getButton(phone, 'Send request').click();
}

test('an installer can ask for the deletion of their data', async ({ phone }) => {
  const { installer } = await startOnToday(phone, []);

  await requestDeletion(phone);

  await expect(phone.getByRole('main')).toContainText(/Jonas Keller.*Van phone.*\d\.\d\.\d/);
  await expect(phone.getByRole('alert')).toContainText('Deletion requested');
  expect(await readCollection('deletionRequests')).toMatchObject([{ installerId: installer.id }]);
});

test('a deletion request without a network says that it was not sent', async ({ phone }) => {
  await startOnToday(phone, []);
  await setPhoneNetwork('offline');

  await requestDeletion(phone);

  await expect(phone.getByRole('alert')).toContainText('The request was not sent');
});
