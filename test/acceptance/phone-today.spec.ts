import { addDays } from '@glazeday/domain/calendar';
import { buildJob, getToday } from '../support/builders';
import { expect, setPhoneNetwork, test } from './support/fixtures';
import { cancelJob, editJob, runOfficeCommand } from './support/office-commands';
import {
  getButton,
  getJobCard,
  getStatusPanel,
  getVisibleText,
  openJob,
  startOnToday,
} from './support/phone';

const DANGER_COLOR = 'rgb(184, 31, 36)';

async function createJob(overrides) {
  const job = buildJob(overrides);
  await runOfficeCommand('createJob', { jobId: job.id, fields: job });
  return job;
}

async function startOfflineWithFakeClock(phone, jobOverrides) {
  await phone.clock.install();
  await startOnToday(phone, jobOverrides);
  await setPhoneNetwork('offline');
  await expect(getStatusPanel(phone)).toContainText('Offline');
}

test('check 2: a day without jobs says so', async ({ phone }) => {
  await startOnToday(phone, []);

  await expect(getVisibleText(phone, 'No jobs assigned today')).toBeVisible();
});

test('check 3: an emergency with the latest slot is listed first with a red badge', async ({
  phone,
}) => {
  await startOnToday(phone, [
    { slotStart: '11:00', slotEnd: '12:00' },
    { slotStart: '16:00', slotEnd: '17:00', priority: 'emergency' },
    { slotStart: '08:00', slotEnd: '10:00' },
  ]);

  const cards = phone.getByTestId('job-card');
  await expect(cards).toHaveText([/16:00–17:00/, /08:00–10:00/, /11:00–12:00/]);
  await expect(cards.first().getByText('Emergency').locator('..')).toHaveCSS(
    'background-color',
    DANGER_COLOR,
  );
});

test('after midnight an unfinished job stays in view, marked as from yesterday', async ({
  phone,
}) => {
  await startOfflineWithFakeClock(phone, [{ street: 'Open Road 1' }, { status: 'completed' }]);

  await phone.clock.fastForward('24:00:00');

  await expect(phone.getByTestId('job-card')).toHaveText([/From yesterday.*Open Road 1/]);
});

test('a day that no pull has covered is not shown as empty', async ({ phone }) => {
  await startOfflineWithFakeClock(phone, []);

  await phone.clock.fastForward('48:00:00');

  await expect(getVisibleText(phone, 'Jobs not loaded yet')).toBeVisible();
});

test('a job for tomorrow can be read after an offline restart', async ({ phone }) => {
  const { jobs } = await startOnToday(phone, [
    { date: addDays(getToday(), 1), notes: 'Bring the long ladder' },
  ]);
  await setPhoneNetwork('offline');
  await phone.reload();

  await openJob(phone, jobs[0]);

  await expect(getVisibleText(phone, 'Tomorrow')).toBeVisible();
  await expect(getVisibleText(phone, 'Bring the long ladder')).toBeVisible();
});

test('new, moved and cancelled jobs are marked until they are opened', async ({ phone }) => {
  const { installer, jobs } = await startOnToday(phone, [
    { street: 'Elm Road 1' },
    { street: 'Oak Road 2' },
  ]);
  const [movedJob, cancelledJob] = jobs;

  await editJob(movedJob, { slotStart: '09:00' });
  await cancelJob(cancelledJob);
  const newJob = await createJob({ installerId: installer.id, date: movedJob.date });

  await expect(getJobCard(phone, newJob)).toContainText('New');
  await expect(getJobCard(phone, cancelledJob)).toContainText('Just cancelled');
  await expect(getJobCard(phone, movedJob)).toContainText('Moved');

  await openJob(phone, movedJob);
  await getButton(phone, 'Back').click();

  await expect(getJobCard(phone, movedJob)).not.toContainText('Moved');
});

test('a new emergency announces itself on another job and opens with one tap', async ({
  phone,
}) => {
  const { installer, jobs } = await startOnToday(phone);
  await openJob(phone, jobs[0]);

  await createJob({
    installerId: installer.id,
    date: jobs[0].date,
    reference: 'N-7',
    priority: 'emergency',
  });
  await getButton(phone, /New emergency/).click();

  await expect(phone.getByRole('heading', { name: 'Job N-7' })).toBeVisible();
  await expect(getButton(phone, /New emergency/)).toBeHidden();
});

test('a job that the office moves to next week leaves a notice', async ({ phone }) => {
  const { jobs } = await startOnToday(phone);

  await editJob(jobs[0], { date: addDays(jobs[0].date, 7) });

  await expect(phone.getByRole('alert')).toContainText('The office took this job off your list');
  await expect(getJobCard(phone, jobs[0])).toBeHidden();
});
