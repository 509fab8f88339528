import { feedbackSchema } from '@glazeday/domain/feedback';
import { jobSchema } from '@glazeday/domain/job';
import { installerSchema } from '@glazeday/domain/people';
import { photoSchema } from '@glazeday/domain/photo';
import { signatureSchema } from '@glazeday/domain/signature';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { getCollection, parseDocument, readJobDocuments, readSettings } from '../../core/documents';
import type { ExportSource, JobRecords } from './job-report';

export async function readJobRecords(transaction: Transaction, jobId: string): Promise<JobRecords> {
  const job = parseDocument(jobSchema, await transaction.get(getCollection('jobs').doc(jobId)));
  const [feedback, photos, signatures] = await Promise.all([
    readJobDocuments(transaction, 'feedback', feedbackSchema, jobId),
    readJobDocuments(transaction, 'photos', photoSchema, jobId),
    readJobDocuments(transaction, 'signatures', signatureSchema, jobId),
  ]);
  return { job, feedback, photos, signatures };
}

async function readInstallerNames(installerIds: string[]): Promise<Map<string, string>> {
  const references = installerIds.map((id) => getCollection('installers').doc(id));
  const snapshots = await getFirestore().getAll(...references);
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, installerSchema.parse(snapshot.data()).displayName]),
  );
}

export async function readExportSource(jobId: string): Promise<ExportSource> {
  const [settings, records] = await Promise.all([
    readSettings(),
    getFirestore().runTransaction((transaction) => readJobRecords(transaction, jobId), {
      readOnly: true,
    }),
  ]);
  const installerNames = await readInstallerNames(records.job.installerIds);
  return { ...records, settings, installerNames };
}
