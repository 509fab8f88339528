import type { JobSnapshot, OriginalFile } from '@glazeday/domain/commands/export';
import type { CompanySettings } from '@glazeday/domain/company-settings';
import { compareStepOrder, type Feedback } from '@glazeday/domain/feedback';
import type { Job } from '@glazeday/domain/job';
import type { Photo } from '@glazeday/domain/photo';
import type { Signature } from '@glazeday/domain/signature';
import { getMinutesOnSite } from '@glazeday/domain/time-on-site';
import {
  getInvoiceableVisits,
  getPresentVisit,
  getVisitExportTime,
  getVisits,
  hasAttendedStatus,
  type Visit,
} from '@glazeday/domain/visits';

export interface JobRecords {
  job: Job;
  feedback: Feedback[];
  photos: Photo[];
  signatures: Signature[];
}

export interface ExportSource extends JobRecords {
  settings: CompanySettings;
  installerNames: Map<string, string>;
}

export type ReportPhoto = Photo & { number: number; file: OriginalFile };
export type ReportSignature = Signature & { file: OriginalFile };

export interface ReportVisit extends Visit {
  /** Empty for a deleted installer. */
  installerName: string;
  exportedAt: string | null;
  minutesOnSite: number | null;
  steps: Feedback[];
  photos: ReportPhoto[];
  signatures: ReportSignature[];
}

/** Everything that may leave the office. The PDF and the CSV tables read nothing else. */
export interface JobReport {
  job: Omit<Job, 'notes' | 'earlierReports'>;
  company: CompanySettings;
  visits: ReportVisit[];
  files: OriginalFile[];
}

function isApplied(record: { syncState: string }): boolean {
  return record.syncState !== 'rejected';
}

function selectVisitRecords<Item extends { visit: number }>(records: Item[], { visit }: Visit) {
  return records.filter((record) => record.visit === visit);
}

function countRecords({ feedback, photos, signatures }: JobRecords, visit: Visit): number {
  return selectVisitRecords([...feedback, ...photos, ...signatures].filter(isApplied), visit)
    .length;
}

function sortByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return items.toSorted((left, right) => getKey(left).localeCompare(getKey(right)));
}

function selectSteps({ job, feedback }: JobRecords): Feedback[] {
  return feedback
    .filter(isApplied)
    .sort(compareStepOrder)
    .map((step) => (job.excludedRecordIds.includes(step.id) ? { ...step, note: null } : step));
}

function selectPhotos({ job, photos }: JobRecords): ReportPhoto[] {
  const included = photos.filter((photo) => !job.excludedRecordIds.includes(photo.id));
  return sortByKey(included, (photo) => `${photo.takenAt} ${photo.id}`).map((photo, index) => {
    const number = index + 1;
    const path = `photos/${String(number).padStart(2, '0')}-${photo.category}.jpg`;
    return { ...photo, number, file: { recordId: photo.id, path, sha256: photo.sha256 } };
  });
}

function selectSignatures({ signatures }: JobRecords): ReportSignature[] {
  return sortByKey(signatures, (signature) => signature.signedAt).map((signature, index) => ({
    ...signature,
    file: { recordId: signature.id, path: `signature-${index + 1}.png`, sha256: signature.sha256 },
  }));
}

/** Omits appointments that were moved or cancelled before anyone went to the site. */
function selectReportedVisits(records: JobRecords): Visit[] {
  const visits = getVisits(records.job).filter(
    (visit) => hasAttendedStatus(visit) || countRecords(records, visit) > 0,
  );
  return visits.length > 0 ? visits : [getPresentVisit(records.job)];
}

export function buildJobReport(source: ExportSource): JobReport {
  const { notes, earlierReports, ...job } = source.job;
  const steps = selectSteps(source);
  const photos = selectPhotos(source);
  const signatures = selectSignatures(source);
  return {
    job,
    company: source.settings,
    files: [...photos, ...signatures].map((record) => record.file),
    visits: selectReportedVisits(source).map((visit) => ({
      ...visit,
      installerName: source.installerNames.get(visit.installerId) ?? '',
      exportedAt: getVisitExportTime(source.job, visit.visit),
      minutesOnSite: getMinutesOnSite(selectVisitRecords(steps, visit)),
      steps: selectVisitRecords(steps, visit),
      photos: selectVisitRecords(photos, visit),
      signatures: selectVisitRecords(signatures, visit),
    })),
  };
}

export function createJobSnapshot(records: JobRecords): JobSnapshot {
  return {
    jobId: records.job.id,
    visits: getInvoiceableVisits(records.job).map((visit) => ({
      visit: visit.visit,
      status: visit.status,
      recordCount: countRecords(records, visit),
    })),
  };
}
