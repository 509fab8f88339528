import type { Feedback } from '@glazeday/domain/feedback';
import {
  findQualifyingPhoto,
  findQualifyingSignature,
  findRule,
} from '@glazeday/domain/step-rules';
import type { StoreData } from '../storage/store-data';
import type { Authenticator } from './authenticator';
import type { SiteRecord } from './engine-types';
import { groupByKind, selectJobRecords } from './selectors';
import type { SessionContext } from './session-context';

/** Adds the current rule and the confirmed evidence. Returns null if the rule no longer exists. */
function buildStep(data: StoreData, feedback: Feedback): Feedback | null {
  const rule = findRule(data.properties.rules, feedback.fromStatus, feedback.step);
  if (!rule) return null;

  const { photos, signatures } = groupByKind(
    selectJobRecords(data, feedback.jobId).filter((item) => item.isOnServer),
  );
  const photo = rule.requiresPhoto ? findQualifyingPhoto(photos, feedback.step) : null;
  const signature = rule.requiresSignature
    ? findQualifyingSignature(signatures, feedback.visit)
    : null;
  return {
    ...feedback,
    syncState: 'sent',
    toStatus: rule.toStatus,
    ruleId: rule.id,
    photoId: photo?.id ?? null,
    signatureId: signature?.id ?? null,
  };
}

/** Shows the office the note, and occupies the id so that a delayed copy of the step is refused. */
function buildRejection(feedback: Feedback): Feedback {
  return {
    ...feedback,
    syncState: 'rejected',
    needsAttention: true,
    toStatus: null,
    ruleId: null,
    photoId: null,
    signatureId: null,
  };
}

export function createStepSender(
  { store }: SessionContext,
  authenticator: Authenticator,
  reloadSchedule: () => Promise<void>,
) {
  function createFeedback(record: Feedback): Promise<SiteRecord | null> {
    return authenticator.runRequest((client) => client.createRecord({ kind: 'feedback', record }));
  }

  async function tryStep(feedback: Feedback): Promise<SiteRecord | null> {
    const step = buildStep(store.getData(), feedback);
    return step ? createFeedback(step) : null;
  }

  return async function sendStep(feedback: Feedback): Promise<SiteRecord | 'refused'> {
    const firstResult = await tryStep(feedback);
    if (firstResult) return firstResult;

    // The refusal may be caused by an outdated rule rather than by a conflict.
    await reloadSchedule();
    const secondResult = await tryStep(feedback);
    if (secondResult) return secondResult;

    return (await createFeedback(buildRejection(feedback))) ?? 'refused';
  };
}
