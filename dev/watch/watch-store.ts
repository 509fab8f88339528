import {
  WATCH_PROTOCOL_VERSION as version,
  type WatchNextJob,
  type WatchOutcome,
  type WatchReply,
  type WatchRequest,
  type WatchRequirements,
  type WatchSnapshot,
  type WatchStep,
  type WatchStepRequest,
} from '@glazeday/domain/watch-messages';
import { createStore } from 'zustand';

const NOTICE_BY_OUTCOME = {
  stored: 'stored',
  already_reported: 'alreadyReported',
  missing: 'missing',
  not_allowed: 'jobChanged',
  stale: 'jobChanged',
  unknown_job: 'jobChanged',
  inactive: 'notSaved',
  unavailable: 'notSaved',
  refreshed: 'notSaved',
  malformed: 'updateNeeded',
  unsupported_version: 'updateNeeded',
} as const satisfies Record<WatchOutcome, string>;

export type ResultNotice = (typeof NOTICE_BY_OUTCOME)[WatchOutcome] | 'unreachable';

/** The stand-in's counterpart of WatchState.swift. */
export interface WatchState {
  snapshot: WatchSnapshot | null;
  isPhoneReachable: boolean;
  isSending: boolean;
  pendingStep: { request: WatchStepRequest; tapKey: string } | null;
  result: { notice: ResultNotice; missing: WatchRequirements } | null;
  receiveSnapshot: (snapshot: WatchSnapshot) => void;
  refreshDay: () => Promise<void>;
  reportStep: (next: WatchNextJob, step: WatchStep) => Promise<void>;
  sendPendingStep: () => Promise<void>;
  dismissResult: () => void;
}

/** `sendRequest` resolves to null if the phone does not reply. */
export function createWatchStore(
  sendRequest: (request: WatchRequest) => Promise<WatchReply | null>,
) {
  return createStore<WatchState>((set, get) => ({
    snapshot: null,
    isPhoneReachable: true,
    isSending: false,
    pendingStep: null,
    result: null,

    receiveSnapshot(snapshot) {
      const current = get().snapshot;
      if (current?.launchId === snapshot.launchId && current.sequence > snapshot.sequence) return;
      set({ snapshot, isPhoneReachable: true });
      if (!snapshot.day) set({ pendingStep: null, result: null });
    },

    async refreshDay() {
      const reply = await sendRequest({ version, type: 'refresh' });
      if (reply?.snapshot) get().receiveSnapshot(reply.snapshot);
      else set({ isPhoneReachable: false });
    },

    reportStep({ job, visit, stepCount }, step) {
      const tap = { jobId: job.id, step, fromStatus: job.status, visit };
      const tapKey = JSON.stringify([tap, stepCount]);
      if (get().pendingStep?.tapKey !== tapKey) {
        const id = crypto.randomUUID();
        set({ pendingStep: { tapKey, request: { version, type: 'report_step', id, ...tap } } });
      }
      return get().sendPendingStep();
    },

    async sendPendingStep() {
      const { pendingStep, isSending } = get();
      if (!pendingStep || isSending) return;
      set({ isSending: true, result: null });
      const reply = await sendRequest(pendingStep.request);
      if (reply?.snapshot) get().receiveSnapshot(reply.snapshot);
      set({ isSending: false, isPhoneReachable: reply !== null });
      if (!get().pendingStep) return;

      const notice = reply ? NOTICE_BY_OUTCOME[reply.outcome] : 'unreachable';
      const isRetryable = notice === 'unreachable' || notice === 'notSaved';
      set({
        result: { notice, missing: reply?.missing ?? [] },
        pendingStep: isRetryable ? pendingStep : null,
      });
    },

    dismissResult: () => set({ result: null }),
  }));
}
