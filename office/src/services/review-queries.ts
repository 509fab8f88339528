import { query, where } from 'firebase/firestore';
import { getCollection } from './firestore';

export type JobRecordCollection = 'feedback' | 'photos' | 'signatures' | 'auditLog';

export function createJobRecordsQuery(collection: JobRecordCollection, jobId: string) {
  return query(getCollection(collection), where('jobId', '==', jobId));
}

export function createOrderJobsQuery(orderId: string) {
  return query(getCollection('jobs'), where('orderId', '==', orderId));
}
