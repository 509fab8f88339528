import type {
  ActivationRequest,
  ActivationResponse,
  DeletionResponse,
  DeviceCheckRequest,
  DeviceCheckResponse,
  DeviceCredentials,
} from '@glazeday/domain/api/device';
import type { RefusalReason } from '@glazeday/domain/api/errors';
import type {
  MediaSize,
  PermanentMediaRefusal,
  UploadQuery,
  UploadResponse,
} from '@glazeday/domain/api/media';
import type { CompanySettings } from '@glazeday/domain/company-settings';
import type { Job } from '@glazeday/domain/job';
import type { StepRule } from '@glazeday/domain/step-rules';
import type { SiteRecord, WaitReason } from '../sync/engine-types';

export type FailureKind = Exclude<WaitReason, 'earlier_item'>;

/** A failed request. It says nothing about whether the server applied the request. */
export class BackendError extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}

/** A callable function refused the request on purpose. */
export class RefusalError extends BackendError {
  readonly reason: RefusalReason;

  constructor(functionName: string, reason: RefusalReason) {
    super('server', `${functionName} refused the request: ${reason}`);
    this.reason = reason;
  }
}

export interface ScheduleQuery {
  installerId: string;
  firstDate: string;
  lastDate: string;
}

export interface Schedule {
  jobs: Job[];
  rules: StepRule[];
  settings: CompanySettings;
}

export interface Upload {
  id: string;
  query: UploadQuery;
  bytes: Uint8Array<ArrayBuffer>;
}

export type UploadResult = UploadResponse | { refusal: PermanentMediaRefusal };

/** The requests of one sign-in. After a `sign_in` failure the caller needs a new client. */
export interface SignedInClient {
  fetchSchedule(query: ScheduleQuery): Promise<Schedule>;
  fetchRecords(jobId: string): Promise<SiteRecord[]>;
  /**
   * Idempotent. Resolves to the record that the server holds under the id, which is the first
   * result if the id was stored before, or to null if the rules refuse the record.
   */
  createRecord(item: SiteRecord): Promise<SiteRecord | null>;
  uploadFile(upload: Upload, signal: AbortSignal): Promise<UploadResult>;
  downloadFile(id: string, size: MediaSize, signal: AbortSignal): Promise<Uint8Array<ArrayBuffer>>;
  close(): Promise<void>;
}

/** Requests reject with a `BackendError`. The caller sets their deadlines. */
export interface Backend {
  activateDevice(request: ActivationRequest): Promise<ActivationResponse>;
  checkDevice(request: DeviceCheckRequest): Promise<DeviceCheckResponse>;
  requestDeletion(credentials: DeviceCredentials): Promise<DeletionResponse>;
  signIn(customToken: string, signal: AbortSignal): Promise<SignedInClient>;
}
