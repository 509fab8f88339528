import {
  parseWatchRequest,
  type WatchOutcome,
  type WatchRequirements,
  type WatchStepRequest,
} from '@glazeday/domain/watch-messages';
import type { SyncEngine } from '../../sync/engine-types';
import { toWatchRequirements } from './watch-day';

export interface RequestResult {
  outcome: WatchOutcome;
  missing?: WatchRequirements;
}

/** True if the job's last step is the requested one, tapped on the phone under another id. */
async function isAlreadyReported(engine: SyncEngine, request: WatchStepRequest): Promise<boolean> {
  const detail = await engine.getJobDetail(request.jobId);
  const lastStep = detail?.feedback.at(-1);
  return (
    detail?.job.visit === request.visit &&
    lastStep?.visit === request.visit &&
    lastStep.step === request.step &&
    lastStep.fromStatus === request.fromStatus &&
    lastStep.syncState !== 'rejected'
  );
}

async function reportStep(engine: SyncEngine, request: WatchStepRequest): Promise<RequestResult> {
  const { id, jobId, step, fromStatus, visit } = request;
  const result = await engine.reportStep({ id, jobId, step, fromStatus, visit, source: 'watch' });
  switch (result.outcome) {
    case 'queued':
    case 'duplicate':
      return { outcome: 'stored' };
    case 'stale':
      return { outcome: (await isAlreadyReported(engine, request)) ? 'already_reported' : 'stale' };
    case 'missing':
      return { outcome: 'missing', missing: toWatchRequirements(step, result.missing) };
    default:
      return { outcome: result.outcome };
  }
}

/** Never waits for the network. Rejects if the store fails. */
export async function handleWatchRequest(
  engine: SyncEngine,
  json: unknown,
): Promise<RequestResult> {
  // The message may be what launched the app.
  await engine.start();
  const request = parseWatchRequest(json);
  const { phase } = engine.state.getState();

  switch (request.type) {
    case 'refresh':
      // A phone in a pocket runs no periodic check, so this is how it learns of changes and locks.
      void engine.syncNow();
      return { outcome: 'refreshed' };
    case 'report_step':
      if (phase === 'active') return reportStep(engine, request);
      if (phase === 'locked' || phase === 'not_activated') return { outcome: 'inactive' };
      return { outcome: 'unavailable' };
    default:
      return { outcome: request.type };
  }
}
