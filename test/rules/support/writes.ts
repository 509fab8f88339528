import { createDefaultRule } from '@glazeday/domain/starter-rules';
import { arrayUnion, doc, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore/lite';
import { buildFeedback, buildPhoto, buildSignature } from '../../support/builders';
import { seedUpload } from '../../support/seed';
import { getVerdict } from './clients';

/** The fields that say who wrote a record, and when. A caller without an id claims the owner's. */
function getSenderFields(client, job) {
  return {
    installerId: client.installerId ?? job.installerId,
    deviceId: client.deviceId ?? crypto.randomUUID(),
    receivedAt: serverTimestamp(),
  };
}

export function buildStep(client, job, step = 'arrived') {
  const { id: ruleId, fromStatus, toStatus } = createDefaultRule(job.status, step);
  const feedback = buildFeedback(job, { step, ruleId, fromStatus, toStatus });
  return { ...feedback, ...getSenderFields(client, job) };
}

export function buildRejection(client, job) {
  const rejectionFields = { syncState: 'rejected', needsAttention: true };
  return { ...buildStep(client, job), ...rejectionFields, toStatus: null, ruleId: null };
}

/** Stores an upload receipt and returns the record that matches it. */
export function buildUploadedRecord(kind, client, job) {
  const record = kind === 'photo' ? buildPhoto(job) : buildSignature(job);
  return seedUpload(kind, { ...record, ...getSenderFields(client, job) }, Buffer.from(record.id));
}

export function buildJobUpdate(feedback) {
  return {
    status: feedback.toStatus,
    lastFeedbackId: feedback.id,
    updatedAt: serverTimestamp(),
    isStatusHandled: false,
    needsExport: true,
    unexportedVisits: arrayUnion(feedback.visit),
  };
}

export function commitStep({ database }, feedback, jobOverrides = {}) {
  const batch = writeBatch(database)
    .set(doc(database, 'feedback', feedback.id), feedback)
    .update(doc(database, 'jobs', feedback.jobId), {
      ...buildJobUpdate(feedback),
      ...jobOverrides,
    });
  return getVerdict(batch.commit());
}

export function createRecord({ database }, collectionName, record, id = record.id) {
  return getVerdict(setDoc(doc(database, collectionName, id), record));
}

export function omitField(record, field) {
  return Object.fromEntries(Object.entries(record).filter(([name]) => name !== field));
}
