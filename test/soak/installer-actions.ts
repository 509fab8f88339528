import { createJpeg, computeSha256, createSignaturePng } from '../support/images';
import type { Day } from './play-day';
import type { SoakPhone } from './soak-phone';

const JPEG = await createJpeg(64, 48);
const PNG = await createSignaturePng();
const PANES = [{ position: 'Kitchen', widthMm: 1180, heightMm: 1320 }];

/** Decoders ignore bytes after the end of an image. */
function createUniqueFile(image: Buffer) {
  return Buffer.concat([image, Buffer.from(crypto.randomUUID())]);
}

/** Runs `submit`, and adds the item to the action log unless the engine declined it. */
async function enterItem(day: Day, phone: SoakPhone, { fingerprint, expected, submit }) {
  const deviceId = phone.getDeviceId();
  const enteredAt = Date.now();
  const outcome = await phone.runUnlessKilled(submit);
  if (outcome !== 'queued' && outcome !== 'killed') return;

  const isAcknowledged = outcome === 'queued';
  day.actionLog.push({
    fingerprint,
    expected: { ...expected, deviceId },
    enteredAt,
    isAcknowledged,
  });
}

function takePhoto(day: Day, phone: SoakPhone, job, category) {
  const bytes = createUniqueFile(JPEG);
  return enterItem(day, phone, {
    fingerprint: computeSha256(bytes),
    expected: { jobId: job.id, visit: job.visit, category },
    submit: () => phone.addPhoto(job.id, { category, bytes }),
  });
}

function takeSignature(day: Day, phone: SoakPhone, job) {
  const bytes = createUniqueFile(PNG);
  const details = day.random.drawBoolean(0.3)
    ? { visit: job.visit, acceptance: 'with_reservations', reservations: 'Scratched frame' }
    : { visit: job.visit, acceptance: 'accepted', reservations: '' };
  return enterItem(day, phone, {
    fingerprint: computeSha256(bytes),
    expected: { jobId: job.id, ...details },
    submit: () => phone.addSignature(job.id, { ...details, bytes }),
  });
}

function reportStep(day: Day, phone: SoakPhone, job, { step, requiresNote }) {
  const isWatchStep = ['arrived', 'completed'].includes(step) && !requiresNote;
  const details =
    isWatchStep && day.random.drawBoolean(0.4)
      ? { source: 'watch', id: crypto.randomUUID() }
      : {
          source: 'phone',
          note: crypto.randomUUID(),
          panes: step === 'measure_differs' ? PANES : [],
        };
  const input = { jobId: job.id, visit: job.visit, fromStatus: job.status, step, ...details };

  return enterItem(day, phone, {
    fingerprint: input.id ?? input.note,
    expected: input,
    submit: async () => (await phone.engine.reportStep(input)).outcome,
  });
}

/** Works towards one of the steps that the phone shows for one of its jobs. */
export async function workOnJob(day: Day, phone: SoakPhone) {
  const { random } = day;
  const jobs = await phone.engine.listJobs();
  const jobsOnSite = jobs.filter((job) => job.status === 'on_site');
  const job = random.pickValue(
    jobsOnSite.length > 0 && random.drawBoolean(0.7) ? jobsOnSite : jobs,
  );
  if (!job) return;

  const { allowedSteps } = await phone.engine.getJobDetail(job.id);
  const allowedStep = random.drawBoolean(0.6) ? allowedSteps[0] : random.pickValue(allowedSteps);
  if (!allowedStep || random.drawBoolean(0.1)) return takePhoto(day, phone, job, 'damage');
  if (allowedStep.missing.includes('photo')) return takePhoto(day, phone, job, 'installation');
  if (allowedStep.missing.includes('signature')) return takeSignature(day, phone, job);
  return reportStep(day, phone, job, allowedStep.rule);
}

/** Sends an acknowledged watch step again, as a watch does that has missed the answer. */
export async function repeatWatchStep({ actionLog, random, countFault }: Day, phone: SoakPhone) {
  const deviceId = phone.getDeviceId();
  const watchEntries = actionLog.filter(
    ({ expected, isAcknowledged }) =>
      isAcknowledged && expected.source === 'watch' && expected.deviceId === deviceId,
  );
  const entry = random.pickValue(watchEntries);
  if (!entry) return;
  countFault('watch_repeat');
  await phone.runUnlessKilled(() => phone.engine.reportStep(entry.expected));
}
