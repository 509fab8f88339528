import type { DeviceCheckRequest, DeviceCredentials } from '@glazeday/domain/api/device';
import { getCompanyDate } from '@glazeday/domain/calendar';
import type { JobFields } from '@glazeday/domain/commands/jobs';
import type { CompanySettings } from '@glazeday/domain/company-settings';
import { feedbackSchema, type Feedback } from '@glazeday/domain/feedback';
import { jobSchema, type Job } from '@glazeday/domain/job';
import { photoSchema, type Photo } from '@glazeday/domain/photo';
import { signatureSchema, type Signature } from '@glazeday/domain/signature';

export const TEST_SETTINGS: CompanySettings = {
  name: 'Glaserei Lindner',
  address: 'Werkstraße 12, 01067 Dresden',
  officePhone: '+493023125000',
  country: 'DE',
  timeZone: 'Europe/Berlin',
  documentLanguage: 'en',
  revision: 1,
};

export function getToday() {
  return getCompanyDate(Date.now(), TEST_SETTINGS.timeZone);
}

/** Returns a time zone in which it is noon on `getToday()`, so that no test crosses midnight. */
export function getNoonTimeZone() {
  const offsetHours = Math.round((Date.parse(`${getToday()}T12:00:00Z`) - Date.now()) / 3_600_000);
  // The Etc/GMT names invert the sign of the offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export function buildJobFields(installerId: string, overrides: Partial<JobFields> = {}): JobFields {
  return {
    reference: 'A-1041',
    installerId,
    date: '2027-03-01',
    slotStart: '08:00',
    slotEnd: '10:00',
    street: 'Lindenallee 12',
    postcode: '01067',
    city: 'Dresden',
    contactName: 'Petra Vogel',
    contactPhone: '+493023125001',
    priority: 'normal',
    workDescription: 'Replace the shop window',
    notes: '',
    ...overrides,
  };
}

export function buildJob(overrides: Partial<Job> = {}) {
  const id = overrides.id ?? crypto.randomUUID();
  const installerId = overrides.installerId ?? crypto.randomUUID();
  const now = new Date().toISOString();
  return jobSchema.parse({
    ...buildJobFields(installerId, { date: getToday() }),
    id,
    orderId: id,
    installerIds: [installerId],
    status: 'scheduled',
    version: 1,
    visit: 1,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  });
}

function buildSiteRecord(job: Job) {
  return {
    id: crypto.randomUUID(),
    jobId: job.id,
    installerId: job.installerId,
    deviceId: crypto.randomUUID(),
    visit: job.visit,
    syncState: 'sent',
    receivedAt: new Date().toISOString(),
  };
}

export function buildFeedback(job: Job, overrides: Partial<Feedback> = {}) {
  return feedbackSchema.parse({
    ...buildSiteRecord(job),
    step: 'arrived',
    fromStatus: 'scheduled',
    toStatus: 'on_site',
    ruleId: null,
    photoId: null,
    signatureId: null,
    occurredAt: new Date().toISOString(),
    source: 'phone',
    attempts: 1,
    ...overrides,
  });
}

export function buildPhoto(job: Job, overrides: Partial<Photo> = {}) {
  return photoSchema.parse({
    ...buildSiteRecord(job),
    category: 'installation',
    objectKey: null,
    sha256: null,
    width: 2048,
    height: 1536,
    takenAt: new Date().toISOString(),
    ...overrides,
  });
}

export function buildSignature(job: Job, overrides: Partial<Signature> = {}) {
  return signatureSchema.parse({
    ...buildSiteRecord(job),
    signerName: job.contactName,
    summary: {
      companyName: TEST_SETTINGS.name,
      reference: job.reference,
      address: job.street,
      date: job.date,
      workDescription: job.workDescription,
      statement: 'I accept the work described above.',
    },
    objectKey: null,
    sha256: null,
    signedAt: new Date().toISOString(),
    ...overrides,
  });
}

export function buildDeviceCheck(
  fields: DeviceCredentials & Partial<DeviceCheckRequest>,
): DeviceCheckRequest {
  return {
    needsCustomToken: false,
    knownRevision: null,
    unsentCount: 0,
    pushToken: null,
    changedJobIds: [],
    receivedJobs: [],
    ...fields,
  };
}
