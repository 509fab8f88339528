import { feedbackSchema } from '@glazeday/domain/feedback';
import { countFreePhotoSlots, photoSchema } from '@glazeday/domain/photo';
import { signatureSchema } from '@glazeday/domain/signature';
import { findRule, getMissingRequirements } from '@glazeday/domain/step-rules';
import type { StoreDraft } from '../storage/store-data';
import type { PhotoInput, SignatureInput, StepInput, StepResult, SyncEngine } from './engine-types';
import type { MediaFiles } from './media-files';
import { getMediaFileName } from './media-names';
import { toLocalJob } from './queries';
import { enqueueItem } from './queue';
import { selectEvidence } from './selectors';
import { getInstallerId, type SessionContext } from './session-context';

/** Who created a record, and when by the device's clock. */
interface RecordOrigin {
  id: string;
  installerId: string;
  deviceId: string;
  createdAt: string;
}

const QUEUED_FIELDS = { syncState: 'queued', receivedAt: null };
const QUEUED_MEDIA_FIELDS = { ...QUEUED_FIELDS, objectKey: null, sha256: null };

function enqueueStep(draft: StoreDraft, input: StepInput, origin: RecordOrigin): StepResult {
  if (draft.records.has(origin.id)) return { outcome: 'duplicate' };
  const storedJob = draft.jobs.get(input.jobId);
  if (!storedJob?.isInSchedule) return { outcome: 'unknown_job' };

  const { status, visit } = toLocalJob(draft, storedJob);
  if (status !== input.fromStatus || visit !== input.visit) return { outcome: 'stale' };
  const rule = findRule(draft.properties.rules, status, input.step);
  if (!rule) return { outcome: 'not_allowed' };

  const note = input.note?.trim() || null;
  const missing = getMissingRequirements(rule, {
    ...selectEvidence(draft, input.jobId),
    visit,
    note,
  });
  if (missing.length > 0) return { outcome: 'missing', missing };

  const record = feedbackSchema.parse({
    ...input,
    ...origin,
    ...QUEUED_FIELDS,
    note,
    toStatus: rule.toStatus,
    ruleId: null,
    photoId: null,
    signatureId: null,
    occurredAt: origin.createdAt,
    attempts: 0,
  });
  enqueueItem(draft, { kind: 'feedback', record });
  return { outcome: 'queued' };
}

function enqueuePhoto(draft: StoreDraft, input: PhotoInput, origin: RecordOrigin) {
  const job = draft.jobs.get(input.jobId)?.job;
  if (!job) return 'unknown_job';
  const { photos } = selectEvidence(draft, job.id);
  if (countFreePhotoSlots(photos, input.category) === 0) return 'photo_limit';

  const record = photoSchema.parse({
    ...input,
    ...origin,
    ...QUEUED_MEDIA_FIELDS,
    visit: job.visit,
    takenAt: origin.createdAt,
  });
  enqueueItem(draft, { kind: 'photo', record });
  return 'queued';
}

function enqueueSignature(draft: StoreDraft, input: SignatureInput, origin: RecordOrigin) {
  if (!draft.jobs.has(input.jobId)) return 'unknown_job';

  const record = signatureSchema.parse({
    ...input,
    ...origin,
    ...QUEUED_MEDIA_FIELDS,
    signedAt: origin.createdAt,
    needsAttention: input.acceptance === 'with_reservations',
  });
  enqueueItem(draft, { kind: 'signature', record });
  return 'queued';
}

/** Validates what the installer reports, stores it, and then calls `startLane`. */
export function createRecorder(
  { store, credentials, crypto, clock }: SessionContext,
  mediaFiles: MediaFiles,
  startLane: (jobId: string) => void,
): Pick<SyncEngine, 'reportStep' | 'addPhoto' | 'addSignature'> {
  function createOrigin(id = crypto.randomUUID()): RecordOrigin {
    return {
      // Swift writes UUIDs in upper case.
      id: id.toLowerCase(),
      installerId: getInstallerId(store.getData()),
      deviceId: credentials.deviceId,
      createdAt: new Date(clock.now()).toISOString(),
    };
  }

  return {
    async reportStep(input) {
      const origin = createOrigin(input.id);
      const result = await store.update((draft) => enqueueStep(draft, input, origin));
      startLane(input.jobId);
      return result;
    },

    async addPhoto(input) {
      const origin = createOrigin();
      const sources = [
        { fileName: getMediaFileName('photo', origin.id, 'original'), content: input.uri },
        {
          fileName: getMediaFileName('photo', origin.id, 'thumbnail'),
          content: input.thumbnailUri,
        },
      ];
      const result = await mediaFiles.saveFiles(origin.id, sources, (draft) =>
        enqueuePhoto(draft, input, origin),
      );
      startLane(input.jobId);
      return result;
    },

    async addSignature(input) {
      const origin = createOrigin();
      const sources = [
        { fileName: getMediaFileName('signature', origin.id, 'original'), content: input.uri },
      ];
      const result = await mediaFiles.saveFiles(origin.id, sources, (draft) =>
        enqueueSignature(draft, input, origin),
      );
      startLane(input.jobId);
      return result;
    },
  };
}
