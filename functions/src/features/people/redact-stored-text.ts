import { isDeepStrictEqual } from 'node:util';
import { auditEntrySchema } from '@glazeday/domain/audit';
import { jobSchema } from '@glazeday/domain/job';
import type { Redactor } from '@glazeday/domain/redaction';
import { FieldPath, FieldValue, getFirestore, type Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getCollection } from '../../core/documents';

const PAGE_SIZE = 500;
const FREE_TEXT_JOB_FIELDS = ['notes', 'workDescription'];

const jobTextSchema = jobSchema.pick({ notes: true, workDescription: true, earlierReports: true });
const feedbackTextSchema = z.object({ note: z.string().nullable() });
const auditTextSchema = auditEntrySchema.pick({ reason: true, changes: true });

/**
 * Applies `redact` to the free text of every job, step and audit entry, because a colleague's job
 * can mention the person too. Signed summaries stay exactly as the customer saw them.
 */
export async function redactStoredText(redact: Redactor): Promise<void> {
  const redactValue = <Value>(value: Value) => (typeof value === 'string' ? redact(value) : value);

  await Promise.all([
    rewriteCollection('jobs', jobTextSchema, (job) => ({
      notes: redact(job.notes),
      workDescription: redact(job.workDescription),
      earlierReports: job.earlierReports.map((report) => ({
        ...report,
        note: redactValue(report.note),
      })),
    })),
    rewriteCollection('feedback', feedbackTextSchema, ({ note }) => ({ note: redactValue(note) })),
    rewriteCollection('auditLog', auditTextSchema, (entry) => ({
      reason: redactValue(entry.reason),
      changes: entry.changes.map((change) =>
        FREE_TEXT_JOB_FIELDS.includes(change.field)
          ? { ...change, from: redactValue(change.from), to: redactValue(change.to) }
          : change,
      ),
    })),
  ]);
}

/** Reads only the fields of `schema`, and writes only the documents that `rewrite` changes. */
async function rewriteCollection<Schema extends z.ZodObject>(
  name: 'jobs' | 'feedback' | 'auditLog',
  schema: Schema,
  rewrite: (fields: z.output<Schema>) => z.output<Schema>,
): Promise<void> {
  const query = getCollection(name).select(...Object.keys(schema.shape));
  const pullTrigger = name === 'jobs' && { updatedAt: FieldValue.serverTimestamp() };

  for await (const documents of readQueryPages(query)) {
    const batch = getFirestore().batch();
    for (const document of documents) {
      const fields = schema.parse(document.data());
      const rewrittenFields = rewrite(fields);
      if (isDeepStrictEqual(fields, rewrittenFields)) continue;
      // The precondition fails the run rather than overwriting a concurrent edit.
      const precondition = { lastUpdateTime: document.updateTime };
      batch.update(document.ref, { ...rewrittenFields, ...pullTrigger }, precondition);
    }
    await batch.commit();
  }
}

async function* readQueryPages(query: Query) {
  const pageQuery = query.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    yield page.docs;
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}
