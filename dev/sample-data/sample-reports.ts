import type { UploadQuery } from '@glazeday/domain/api/media';
import {
  getCompanyDateTime,
  getSlotMinutes,
  MINUTE_MS,
  toWallClockMinutes,
} from '@glazeday/domain/calendar';
import type { Feedback } from '@glazeday/domain/feedback';
import { formatAddress, type Job } from '@glazeday/domain/job';
import type { Photo } from '@glazeday/domain/photo';
import { createDefaultRule } from '@glazeday/domain/starter-rules';
import type { Step } from '@glazeday/domain/statuses';
import type { Backend, SignedInClient } from '../../phone/src/backend/backend';
import {
  buildDeviceCheck,
  buildFeedback,
  buildPhoto,
  buildSignature,
} from '../../test/support/builders';
import { computeSha256, createSignaturePng } from '../../test/support/images';
import { SAMPLE_SETTINGS, type SampleJob } from './sample-day';
import { drawSamplePhoto, SAMPLE_PHOTOS } from './sample-photos';

const MEASUREMENTS = {
  note: 'The panes are 15 mm too wide for the glazing bars.',
  panes: [
    { position: 'Roof, left', widthMm: 785, heightMm: 2140 },
    { position: 'Roof, right', widthMm: 790, heightMm: 2140 },
  ],
};

interface SampleDevice {
  deviceId: string;
  client: SignedInClient;
}

export async function activateSampleDevice(backend: Backend, code: string): Promise<SampleDevice> {
  const { deviceId, deviceToken, customToken } = await backend.activateDevice({
    code,
    deviceName: 'Van phone',
    activationSecret: crypto.randomUUID(),
  });
  await backend.checkDevice(buildDeviceCheck({ deviceId, deviceToken }));
  return { deviceId, client: await backend.signIn(customToken, new AbortController().signal) };
}

async function sendStep(
  { deviceId, client }: SampleDevice,
  job: Job,
  step: Step,
  details: Partial<Feedback>,
) {
  const {
    id: ruleId,
    fromStatus,
    toStatus,
  } = createDefaultRule(step === 'arrived' ? 'scheduled' : 'on_site', step);
  const record = buildFeedback(job, { ...details, deviceId, step, ruleId, fromStatus, toStatus });
  await client.createRecord({ kind: 'feedback', record });
}

async function uploadFile(
  client: SignedInClient,
  job: Job,
  kind: UploadQuery['kind'],
  file: Buffer,
  category: Photo['category'] = 'installation',
) {
  const id = crypto.randomUUID();
  const query = {
    kind,
    category,
    jobId: job.id,
    visit: job.visit,
    sha256: computeSha256(file),
  } as const;
  const result = await client.uploadFile(
    { id, query, bytes: new Uint8Array(file) },
    new AbortController().signal,
  );
  if ('refusal' in result) throw new Error(`The sample ${kind} was refused: ${result.refusal}`);
  return { id, ...result };
}

/** Returns the id of the last photo, which is an installation photo. */
async function sendPhotos(
  { deviceId, client }: SampleDevice,
  job: Job,
  instants: Record<Photo['category'], string>,
) {
  let photoId = null;
  for (const sample of SAMPLE_PHOTOS) {
    const { category } = sample;
    const upload = await uploadFile(client, job, 'photo', await drawSamplePhoto(sample), category);
    const record = buildPhoto(job, { ...upload, deviceId, category, takenAt: instants[category] });
    await client.createRecord({ kind: 'photo', record });
    photoId = record.id;
  }
  return photoId;
}

async function sendSignature(
  { deviceId, client }: SampleDevice,
  job: Job,
  signerName: string,
  signedAt: string,
) {
  const upload = await uploadFile(client, job, 'signature', await createSignaturePng());
  const record = buildSignature(job, { ...upload, deviceId, signerName, signedAt });
  record.summary.address = formatAddress(job);
  record.summary.date = new Date(job.date).toLocaleDateString('en-GB', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  await client.createRecord({ kind: 'signature', record });
  return record.id;
}

/** Sends what an installer who keeps to the slot would have reported by now. */
export async function sendSampleReports(
  device: SampleDevice,
  job: Job,
  { finalStep, signerName = job.contactName }: SampleJob,
): Promise<void> {
  if (!finalStep) return;
  const now = getCompanyDateTime(Date.now(), SAMPLE_SETTINGS.timeZone);
  const currentMinute = toWallClockMinutes(now.date, now.time);
  const toInstant = (minute: number) =>
    new Date(Date.now() - (currentMinute - minute) * MINUTE_MS).toISOString();
  const slot = getSlotMinutes(job);

  if (currentMinute < slot.start) return;
  await sendStep(device, job, 'arrived', { occurredAt: toInstant(slot.start) });

  if (currentMinute < slot.end) return;
  const occurredAt = toInstant(slot.end - 12);
  const details =
    finalStep === 'completed'
      ? {
          photoId: await sendPhotos(device, job, {
            damage: toInstant(slot.start + 6),
            installation: toInstant(slot.end - 21),
          }),
          signatureId: await sendSignature(device, job, signerName, toInstant(slot.end - 15)),
          note: 'Fitted, sealed and cleaned.',
        }
      : MEASUREMENTS;
  await sendStep(device, job, finalStep, { ...details, occurredAt });
}
