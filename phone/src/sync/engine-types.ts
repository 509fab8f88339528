import type { ActivationForm, DeviceProfile } from '@glazeday/domain/api/device';
import type { MediaSize, PermanentMediaRefusal } from '@glazeday/domain/api/media';
import type { CompanySettings } from '@glazeday/domain/company-settings';
import type { Feedback, FeedbackSource, StepDetails } from '@glazeday/domain/feedback';
import type { Job } from '@glazeday/domain/job';
import type { Photo, PhotoCategory } from '@glazeday/domain/photo';
import type { Signature, SignatureDetails } from '@glazeday/domain/signature';
import type { JobStatus, Step } from '@glazeday/domain/statuses';
import type { Requirement, StepRule } from '@glazeday/domain/step-rules';
import type { StoreApi } from 'zustand/vanilla';

/** `unavailable`: the keystore or database could not be opened; `start` may be called again. */
export type SessionPhase = 'starting' | 'unavailable' | 'not_activated' | 'active' | 'locked';

export interface EngineState {
  phase: SessionPhase;
  profile: DeviceProfile | null;
  settings: CompanySettings;
  /** The company's calendar day. It changes at midnight, offline too. */
  today: string;
  /** False until the first pull, so that "not loaded" is never shown as an empty day. */
  hasPulled: boolean;
  /** False when the phone has been offline for so long that no pull has covered `today`. */
  hasPulledToday: boolean;
  isOffline: boolean;
  /** Items that are queued or sending. */
  pendingCount: number;
  lastSyncedAt: string | null;
  /** Incremented by every change to the local store that affects a query result. */
  dataVersion: number;
}

/** An office change that the installer has not opened yet. */
export type JobChange = 'new' | 'moved' | 'cancelled';

/** A job whose `status` is the server's with the pending steps applied. */
export interface LocalJob extends Job {
  change: JobChange | null;
  pendingCount: number;
}

export type SiteRecord =
  | { kind: 'feedback'; record: Feedback }
  | { kind: 'photo'; record: Photo }
  | { kind: 'signature'; record: Signature };

export interface AllowedStep {
  rule: StepRule;
  /** What the step lacks if it is reported without a note. */
  missing: Requirement[];
}

/** The lists merge server and local records, oldest first, in every sync state. */
export interface JobDetail {
  job: LocalJob;
  allowedSteps: AllowedStep[];
  feedback: Feedback[];
  photos: Photo[];
  signatures: Signature[];
}

export type WaitReason = 'network' | 'timeout' | 'server' | 'sign_in' | 'earlier_item';
export type RejectionReason = 'job_changed' | 'refused' | 'file_missing' | PermanentMediaRefusal;

/** An item that is queued, sending or rejected. */
export type QueueEntry = SiteRecord & {
  job: Job;
  attempts: number;
  waitReason: WaitReason | null;
  rejectionReason: RejectionReason | null;
};

/** A message that stays until the installer dismisses it. */
export type Notice = { id: string; job: Job } & (
  | { type: 'item_rejected'; item: SiteRecord; reason: RejectionReason }
  | { type: 'new_emergency' }
  /** An open job was reassigned, or moved to a date that the phone does not hold. */
  | { type: 'job_removed' }
);

export interface StepInput extends Partial<StepDetails> {
  /** Set by the watch, which keeps it across retries. Generated if absent. */
  id?: string;
  jobId: string;
  step: Step;
  /** The status and visit that the screen showed. A mismatch makes a double tap `stale`. */
  fromStatus: JobStatus;
  visit: number;
  source: FeedbackSource;
}

export type StepResult =
  /** `duplicate`: a step with this id is already stored. */
  | { outcome: 'queued' | 'duplicate' | 'stale' | 'not_allowed' | 'unknown_job' }
  | { outcome: 'missing'; missing: Requirement[] };

export interface PhotoInput {
  jobId: string;
  category: PhotoCategory;
  /** Temporary JPEG files, which the engine copies to private storage. */
  uri: string;
  thumbnailUri: string;
  width: number;
  height: number;
}

export interface SignatureInput extends SignatureDetails {
  jobId: string;
  /** The visit whose summary the customer saw. */
  visit: number;
  /** A temporary PNG file, which the engine copies to private storage. */
  uri: string;
}

/** Stored before the camera opens, because Android may end the app meanwhile. */
export interface PendingCapture {
  jobId: string;
  category: PhotoCategory;
}

export type ActivationOutcome = 'activated' | 'code_refused' | 'rate_limited' | 'unreachable';

/** Writes resolve once they are durable and never wait for the network. They reject if storage fails. */
export interface SyncEngine {
  state: StoreApi<EngineState>;

  /** Opens the store and sets `phase`. Idempotent; never rejects. */
  start(): Promise<void>;
  stop(): Promise<void>;
  activate(form: ActivationForm): Promise<ActivationOutcome>;
  /** Rejects if the server is unreachable. */
  requestDeletion(): Promise<void>;

  /** Wakes every lane, checks the device and pulls. Resolves after the pull; never rejects. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, but resolves only when no sync runs and every lane is empty or in backoff. */
  drainQueue(): Promise<void>;
  /** The periodic device check runs only in the foreground. Entering it triggers a sync. */
  setForeground(isForeground: boolean): void;
  /** A hint from the operating system: it triggers a sync and never blocks one. */
  setNetworkAvailable(isAvailable: boolean): void;

  /** Yesterday's, today's and tomorrow's jobs, unsorted. Queries are empty unless `phase` is active. */
  listJobs(): Promise<LocalJob[]>;
  /** A job that left the schedule has no allowed steps, and is null once it is cleaned up. */
  getJobDetail(jobId: string): Promise<JobDetail | null>;
  listQueue(): Promise<QueueEntry[]>;
  listNotices(): Promise<Notice[]>;
  /** Returns the local file of a photo or signature, downloading it first if the phone has none. */
  getMediaUri(recordId: string, size: MediaSize): Promise<string>;
  getPendingCapture(): Promise<PendingCapture | null>;

  reportStep(input: StepInput): Promise<StepResult>;
  addPhoto(input: PhotoInput): Promise<'queued' | 'photo_limit' | 'unknown_job'>;
  addSignature(input: SignatureInput): Promise<'queued' | 'unknown_job'>;
  setPendingCapture(capture: PendingCapture | null): Promise<void>;
  /** Clears the job's `change` and its `new_emergency` notice. */
  markJobOpened(jobId: string): Promise<void>;
  dismissNotice(noticeId: string): Promise<void>;
}
