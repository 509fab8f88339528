import type { UploadQuery } from '@glazeday/domain/api/media';
import {
  getCompanyDateTime,
  getSlotMinutes,
  MINUTE_MS,
  toWallClockMinutes,
} from '@glazeday/domain/calendar';
import type { Feedback } from '@glazeday/domain/feedback';
import type { Job } from '@glazeday/domain/job';
import { createDefaultRule } from '@glazeday/domain/starter-rules';
import type { Step } from '@glazeday/domain/statuses';
import type { Backend, SignedInClient } from '../../phone/src/backend/backend';
import {
  buildDeviceCheck,
  buildFeedback,
  buildPhoto,
  buildSignature,
} from '../../test/support/builders';
import { computeSha256, createJpeg, createSignaturePng } from '../../test/support/images';
import { SAMPLE_SETTINGS, type SampleJob } from './sample-day';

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
) {
  const id = crypto.randomUUID();
  const query = {
    kind,
    category: 'installation',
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

async function sendEvidence({ deviceId, client }: SampleDevice, job: Job, instant: string) {
  const photo = await uploadFile(client, job, 'photo', await createJpeg(2048, 1536));
  await client.createRecord({
    kind: 'photo',
    record: buildPhoto(job, { ...photo, deviceId, takenAt: instant }),
  });
  const signature = await uploadFile(client, job, 'signature', await createSignaturePng());
  await client.createRecord({
    kind: 'signature',
    record: buildSignature(job, { ...signature, deviceId, signedAt: instant }),
  });
  return { photoId: photo.id, signatureId: signature.id };
}

/** Sends what an installer who keeps to the slot would have reported by now. */
export async function sendSampleReports(
  device: SampleDevice,
  job: Job,
  finalStep: NonNullable<SampleJob['finalStep']>,
): Promise<void> {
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
      ? await sendEvidence(device, job, toInstant(slot.end - 15))
      : MEASUREMENTS;
  await sendStep(device, job, finalStep, { ...details, occurredAt });
}
