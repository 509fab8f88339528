import { COLLECTIONS, COMPANY_SETTINGS_PATH } from '@glazeday/domain/collections';
import { companySettingsSchema, type CompanySettings } from '@glazeday/domain/company-settings';
import {
  FieldValue,
  getFirestore,
  type DocumentSnapshot,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { createRefusal } from './errors';

export function getCollection(name: keyof typeof COLLECTIONS) {
  return getFirestore().collection(COLLECTIONS[name]);
}

export function getSettingsReference() {
  return getFirestore().doc(COMPANY_SETTINGS_PATH);
}

/** Makes every phone pull the settings, the rules and its profile on its next device check. */
export function incrementRevision(transaction: Transaction): void {
  transaction.set(getSettingsReference(), { revision: FieldValue.increment(1) }, { merge: true });
}

export async function readSettings(): Promise<CompanySettings> {
  const snapshot = await getSettingsReference().get();
  return companySettingsSchema.parse(snapshot.data() ?? {});
}

/** Throws a `not_found` refusal if the document does not exist. */
export function parseDocument<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.output<Schema> {
  if (!snapshot.exists) throw createRefusal('not_found', `${snapshot.ref.path} does not exist`);
  return schema.parse(snapshot.data());
}

export function parseDocuments<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: QuerySnapshot,
): z.output<Schema>[] {
  return snapshot.docs.map((document) => schema.parse(document.data()));
}

export async function readJobDocuments<Schema extends z.ZodType>(
  transaction: Transaction,
  collectionName: 'feedback' | 'photos' | 'signatures' | 'uploadReceipts',
  schema: Schema,
  jobId: string,
): Promise<z.output<Schema>[]> {
  const query = getCollection(collectionName).where('jobId', '==', jobId);
  return parseDocuments(schema, await transaction.get(query));
}
