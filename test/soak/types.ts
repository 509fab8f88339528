import type { FieldChange } from '@glazeday/domain/audit';
import type { Job } from '@glazeday/domain/job';
import type { StepRule } from '@glazeday/domain/step-rules';
import type { SiteRecord } from '../../phone/src/sync/engine-types';

// Times are epoch milliseconds. The soak and the emulators share one machine's clock.

export const VIOLATION_TYPES = [
  'lost',
  'duplicated',
  'misordered',
  'wronglyRejected',
  'stuck',
] as const;

export interface Violation {
  type: (typeof VIOLATION_TYPES)[number];
  message: string;
}

export type CountFault = (name: string) => void;

/** One thing that the installer did, recorded outside the engine. */
export interface ActionLogEntry {
  /** A file's SHA-256, a watch step's id or a phone step's unique note. */
  fingerprint: string;
  /** The fields that the server's record must have. */
  expected: { jobId: string; deviceId: string } & Record<string, unknown>;
  enteredAt: number;
  /** False if the app was killed before it answered, so the item may or may not be stored. */
  isAcknowledged: boolean;
}

export type ServerRecord = SiteRecord & {
  /** For a photo or signature, computed from the stored file; null if that is missing. */
  fingerprint: string | null;
  committedAt: number;
};

export interface ServerState {
  jobs: Job[];
  records: ServerRecord[];
  officeChanges: { jobId: string; changes: FieldChange[]; committedAt: number }[];
}

/** Neighbouring versions overlap, because a change commits at some time during its request. */
export interface RuleVersion {
  rules: readonly StepRule[];
  validFrom: number;
  validUntil: number;
}

export interface DayOutcome {
  actionLog: ActionLogEntry[];
  server: ServerState;
  /** Every version that was valid during the day. */
  ruleVersions: RuleVersion[];
  lockedDeviceIds: string[];
  /** The ways in which a phone still differed from the server when the day ended. */
  disagreements: string[];
  /** What the engine would have sent as crash reports. */
  engineErrors: unknown[];
}
