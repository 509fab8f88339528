import { writeFile } from 'node:fs/promises';
import { addDays, getCompanyDate } from '@glazeday/domain/calendar';
import { COLLECTIONS, COMPANY_SETTINGS_PATH } from '@glazeday/domain/collections';
import type { JobFields } from '@glazeday/domain/commands/jobs';
import { STARTER_RULES } from '@glazeday/domain/starter-rules';
import { buildJob } from '../../test/support/builders';
import type { Ports } from '../environment/addresses';
import { connectAdmin } from '../environment/admin';
import { signInDispatcher, type Dispatcher } from '../environment/dispatcher';
import { getRuntimePath } from '../environment/paths';
import { createEmulatorBackend } from '../network/emulator-backend';
import { startFaultProxy } from '../network/fault-proxy';
import {
  PHONE_INSTALLER,
  SAMPLE_INSTALLERS,
  SAMPLE_SETTINGS,
  type SampleInstaller,
  type SampleJob,
} from './sample-day';
import { activateSampleDevice, sendSampleReports } from './sample-reports';

const ALL_SAMPLE_JOBS = SAMPLE_INSTALLERS.flatMap((installer) => installer.jobs);

const DEVICE_TIME_FIELDS = {
  [COLLECTIONS.feedback]: 'occurredAt',
  [COLLECTIONS.photos]: 'takenAt',
  [COLLECTIONS.signatures]: 'signedAt',
};

function getReference(today: string, jobNumber: number): string {
  return `A-${today.slice(2).replaceAll('-', '')}-${jobNumber}`;
}

function buildJobFields(installerId: string, sample: SampleJob, today: string): JobFields {
  const { dayOffset = 0, finalStep, signerName, ...fields } = sample;
  const jobNumber = ALL_SAMPLE_JOBS.indexOf(sample) + 1;
  return {
    reference: getReference(today, jobNumber),
    installerId,
    date: addDays(today, dayOffset),
    city: 'Dresden',
    contactPhone: `030 23125 ${100 + jobNumber}`,
    priority: 'normal',
    notes: '',
    ...fields,
  };
}

async function createJobs(dispatcher: Dispatcher, installer: SampleInstaller, today: string) {
  const createdJobs = [];
  for (const sample of installer.jobs) {
    const fields = buildJobFields(installer.id, sample, today);
    const job = buildJob(fields);
    await dispatcher.runCommand('createJob', { jobId: job.id, fields });
    createdJobs.push({ job, sample });
  }
  return createdJobs;
}

/** Sets the server's timestamps back, so that no sample job is created after its completion. */
async function backdateTimestamps(ports: Ports, today: string): Promise<void> {
  const { firestore } = connectAdmin(ports);
  const batch = firestore.batch();
  const createdAt = new Date(`${addDays(today, -3)}T09:20:00Z`);
  for (const entry of await firestore.collection(COLLECTIONS.auditLog).listDocuments()) {
    batch.update(entry, { createdAt });
  }
  for (const [collection, timeField] of Object.entries(DEVICE_TIME_FIELDS)) {
    for (const record of (await firestore.collection(collection).get()).docs) {
      batch.update(record.ref, { receivedAt: new Date(record.get(timeField) as string) });
    }
  }
  await batch.commit();
}

async function seedCompany(ports: Ports, dispatcher: Dispatcher, today: string): Promise<void> {
  await dispatcher.runCommand('saveSettings', SAMPLE_SETTINGS);
  await dispatcher.runCommand('saveStepRules', { rules: [...STARTER_RULES] });

  const proxy = await startFaultProxy(ports);
  for (const installer of SAMPLE_INSTALLERS) {
    const { id: installerId, displayName, email, mobile } = installer;
    await dispatcher.runCommand('saveInstaller', {
      installerId,
      displayName,
      email,
      mobile,
      active: true,
    });
    const createdJobs = await createJobs(dispatcher, installer, today);
    if (installer === PHONE_INSTALLER) continue;

    const { code } = await dispatcher.runCommand('issueActivationCode', { installerId });
    const device = await activateSampleDevice(createEmulatorBackend(proxy.port), code);
    for (const { job, sample } of createdJobs) await sendSampleReports(device, job, sample);
    await device.client.close();
  }
  await proxy.stop();
  await backdateTimestamps(ports, today);
}

/**
 * Seeds through the real functions and rules. The first run creates the company. A run on a later
 * day adds that day's jobs for the phone's installer. Every run issues a new activation code.
 */
export async function seedSampleDay(ports: Ports): Promise<void> {
  const { firestore } = connectAdmin(ports);
  const dispatcher = await signInDispatcher(ports);
  const today = getCompanyDate(Date.now(), SAMPLE_SETTINGS.timeZone);

  const settings = await firestore.doc(COMPANY_SETTINGS_PATH).get();
  if (!settings.exists) await seedCompany(ports, dispatcher, today);

  // Every code that was sent so far is used, or is replaced below.
  await writeFile(getRuntimePath(ports, 'outbox.jsonl'), '');

  const installer = await firestore
    .collection(COLLECTIONS.installers)
    .doc(PHONE_INSTALLER.id)
    .get();
  if (installer.get('active') !== true) return;

  const firstJob = await firestore
    .collection(COLLECTIONS.jobs)
    .where('reference', '==', getReference(today, 1))
    .get();
  if (firstJob.empty) await createJobs(dispatcher, PHONE_INSTALLER, today);
  await dispatcher.runCommand('issueActivationCode', { installerId: PHONE_INSTALLER.id });
}
