import { MAX_IN_FILTER_VALUES, splitIntoChunks } from '@glazeday/domain/chunks';
import { createJobImportSchema } from '@glazeday/domain/commands/import';
import { jobSchema, type Job } from '@glazeday/domain/job';
import { getImportedJobId } from '@glazeday/domain/job-import/job-identity';
import { getFirestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { requireActiveInstaller } from '../../core/active-installer';
import { writeAuditEntry } from '../../core/audit';
import { getCollection } from '../../core/documents';
import { parseInput } from '../../core/errors';
import { buildJobDocument } from '../../core/new-job';
import type { CommandContext } from '../../core/office-command';
import { pushToInstallers } from '../../core/push';
import { selectNewCandidates, type ImportCandidate } from './match-existing';

/** Keeps a transaction, with the index entries of its search tokens, under Firestore's 10 MiB. */
const JOBS_PER_TRANSACTION = 50;
const REQUEST_CONCURRENCY = 6;

function parseCandidates(input: unknown, { settings }: CommandContext): ImportCandidate[] {
  const { jobs } = parseInput(createJobImportSchema(settings.country), input);
  return jobs.map((fields) => ({ jobId: getImportedJobId(fields), fields }));
}

/** The date finds another spelling of an order number, and the order number finds a moved job. */
async function readSimilarJobs(candidates: ImportCandidate[]): Promise<Job[]> {
  const queries = (['date', 'reference'] as const).flatMap((field) => {
    const values = new Set(candidates.map(({ fields }) => fields[field]));
    return splitIntoChunks(values, MAX_IN_FILTER_VALUES).map((chunk) =>
      getCollection('jobs')
        .where(field, 'in', chunk)
        .select(...Object.keys(jobSchema.shape)),
    );
  });
  const jobsById = new Map<string, Job>();
  await pLimit(REQUEST_CONCURRENCY).map(queries, async (query) => {
    for (const document of (await query.get()).docs) {
      jobsById.set(document.id, jobSchema.parse(document.data()));
    }
  });
  return [...jobsById.values()];
}

/** Creates the candidates whose id is still unused, and returns them. */
function createJobs(candidates: ImportCandidate[], context: CommandContext) {
  const jobs = getCollection('jobs');
  return getFirestore().runTransaction(async (transaction) => {
    const installerIds = new Set(candidates.map(({ fields }) => fields.installerId));
    await Promise.all([...installerIds].map((id) => requireActiveInstaller(transaction, id)));
    const snapshots = await transaction.getAll(...candidates.map(({ jobId }) => jobs.doc(jobId)));

    const unstored = candidates.filter((_, index) => !snapshots[index]?.exists);
    for (const { jobId, fields } of unstored) {
      transaction.create(jobs.doc(jobId), buildJobDocument(jobId, fields));
      writeAuditEntry(transaction, context, { jobId, installerId: fields.installerId });
    }
    return unstored;
  });
}

export async function previewImport(input: unknown, context: CommandContext) {
  const candidates = parseCandidates(input, context);
  const newCandidates = selectNewCandidates(candidates, await readSimilarJobs(candidates));
  const existingIndexes = candidates.flatMap((item, index) =>
    newCandidates.has(item) ? [] : index,
  );
  return { existingIndexes };
}

/** Not atomic: after a failure, repeating the command creates the remaining jobs. */
export async function importJobs(input: unknown, context: CommandContext) {
  const candidatesById = new Map(parseCandidates(input, context).map((item) => [item.jobId, item]));
  const candidates = [...candidatesById.values()];
  const newCandidates = selectNewCandidates(candidates, await readSimilarJobs(candidates));

  const batches = splitIntoChunks(newCandidates, JOBS_PER_TRANSACTION);
  const results = await pLimit(REQUEST_CONCURRENCY).map(batches, (batch) =>
    createJobs(batch, context),
  );
  const created = results.flat();
  await pushToInstallers(
    context.integrations,
    created.map(({ fields }) => fields.installerId),
  );
  return { createdCount: created.length };
}
