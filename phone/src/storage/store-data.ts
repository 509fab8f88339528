import type { DeviceProfile } from '@glazeday/domain/api/device';
import { DEFAULT_COMPANY_SETTINGS, type CompanySettings } from '@glazeday/domain/company-settings';
import type { Job } from '@glazeday/domain/job';
import type { StepRule } from '@glazeday/domain/step-rules';
import type {
  JobChange,
  PendingCapture,
  RejectionReason,
  SiteRecord,
  WaitReason,
} from '../sync/engine-types';

// These types are the stored JSON format. Changing one, or a domain type in one, needs a migration.

export interface StoredJob {
  /** The server's job. Pending steps are applied on read. */
  job: Job;
  change: JobChange | null;
  /** False once a pull no longer returns the job. */
  isInSchedule: boolean;
  /** The job's `updatedAt` when its records were last pulled. */
  recordsUpdatedAt: string | null;
}

export type StoredRecord = SiteRecord & {
  /** The position in the queue. 0 for a record that another device created. */
  sequence: number;
  /** The number of failed attempts. */
  attempts: number;
  waitReason: WaitReason | null;
  rejectionReason: RejectionReason | null;
  isOnServer: boolean;
  /** True until a device check has named the record's job in `changedJobIds`. */
  needsJobUpdate: boolean;
};

export type StoredNotice = { jobId: string } & (
  { type: 'item_rejected'; recordId: string } | { type: 'new_emergency' | 'job_removed' }
);

export interface StoredFile {
  recordId: string;
  /** Estimated server time in epoch milliseconds. */
  storedAt: number;
}

export interface StoreProperties {
  profile: DeviceProfile | null;
  settings: CompanySettings;
  rules: StepRule[];
  knownRevision: string | null;
  /** The last date that the previous pull covered. */
  lastPulledDate: string | null;
  lastSyncedAt: string | null;
  /** Server time minus device time at the last device check. */
  clockOffsetMs: number;
  pendingCapture: PendingCapture | null;
}

export const DEFAULT_PROPERTIES: StoreProperties = {
  profile: null,
  settings: DEFAULT_COMPANY_SETTINGS,
  rules: [],
  knownRevision: null,
  lastPulledDate: null,
  lastSyncedAt: null,
  clockOffsetMs: 0,
  pendingCapture: null,
};

interface RowsByTable {
  jobs: StoredJob;
  records: StoredRecord;
  notices: StoredNotice;
  /** Keyed by file name. */
  files: StoredFile;
}

export type StoreData = {
  readonly [Table in keyof RowsByTable]: ReadonlyMap<string, Readonly<RowsByTable[Table]>>;
} & { readonly properties: Readonly<StoreProperties> };

/** Rows are compared by identity, so a transaction replaces a row instead of mutating it. */
export type StoreDraft = {
  readonly [Table in keyof RowsByTable]: Map<string, Readonly<RowsByTable[Table]>>;
} & { readonly properties: StoreProperties };

/** Replaces the row `id` with a copy that has `changes`. Does nothing if there is no such row. */
export function updateRow<Row>(table: Map<string, Row>, id: string, changes: Partial<Row>): void {
  const row = table.get(id);
  if (row) table.set(id, { ...row, ...changes });
}
