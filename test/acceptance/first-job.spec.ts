import { getNoonTimeZone } from '../support/builders';
import { seedCompany, seedInstaller } from '../support/seed';
import { expect, HUB_ORIGIN, test } from './support/fixtures';
import { fillRequiredJobFields, openConsole } from './support/office';
import { runOfficeCommand } from './support/office-commands';
import { getButton, getStatusPanel, submitActivationCode } from './support/phone';

test('a job from the console is reported offline on the dev page and arrives once', async ({
  office,
  phone: devPage,
}) => {
  await seedCompany({ settings: { timeZone: getNoonTimeZone() } });
  const installer = await seedInstaller();
  await runOfficeCommand('issueActivationCode', { installerId: installer.id });
  const phone = devPage.frameLocator('iframe[name=phone]');
  const networkSwitch = devPage.getByRole('switch', { name: 'Phone network' });

  await test.step('the office creates the job', async () => {
    await openConsole(office, '/jobs');
    await office.getByRole('button', { name: 'New job' }).first().click();
    await fillRequiredJobFields(office.getByRole('dialog'), installer.id);
    await getButton(office, 'Create job').click();
    await office.getByRole('table').getByRole('link', { name: 'A-2001' }).click();
  });

  await test.step('the installer activates the phone with the code from the inbox', async () => {
    await devPage.setViewportSize({ width: 1440, height: 1000 });
    await devPage.goto(HUB_ORIGIN);
    const message = await devPage.getByRole('article').innerText();
    await submitActivationCode(phone, message.match(/^\w{4}-\w{4}$/m)[0]);
    await phone.getByText('Lindenallee 12').click();
  });

  await test.step('Arrived is tapped offline and survives a reload', async () => {
    await networkSwitch.uncheck();
    await expect(getStatusPanel(phone)).toContainText('Offline');
    await getButton(phone, 'Arrived').click();
    await expect(getStatusPanel(phone)).toContainText('1 pending');
    await devPage.getByRole('link', { name: 'Reload phone' }).click();
    await expect(phone.getByRole('heading', { name: 'Today' })).toBeVisible();
    await expect(getStatusPanel(phone)).toContainText('Offline · 1 pending');
  });

  await networkSwitch.check();

  await expect(getStatusPanel(phone)).toContainText('Synced');
  await expect(office.getByRole('heading', { name: 'Arrived' })).toHaveCount(1);
});
