import { deleteApp } from 'firebase/app';
import type { User } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import { BackendError, type SignedInClient } from './backend';
import { convertFirebaseError } from './firebase-errors';
import { createRecord, fetchRecords } from './firestore-records';
import { fetchSchedule } from './firestore-schedule';
import { createMediaClient } from './media-client';

export function createSignedInClient(
  firestore: Firestore,
  user: User,
  mediaUrl: string,
): SignedInClient {
  const mediaClient = createMediaClient(mediaUrl, user);
  let isClosed = false;

  function throwBackendError(error: unknown): never {
    if (isClosed) throw new BackendError('sign_in', 'The client is closed', { cause: error });
    throw convertFirebaseError(error);
  }

  return {
    fetchSchedule: (query) => fetchSchedule(firestore, query).catch(throwBackendError),
    fetchRecords: (jobId) => fetchRecords(firestore, jobId).catch(throwBackendError),
    createRecord: (item) => createRecord(firestore, item).catch(throwBackendError),
    uploadFile: (upload, signal) => mediaClient.uploadFile(upload, signal).catch(throwBackendError),
    downloadFile: (id, size, signal) =>
      mediaClient.downloadFile(id, size, signal).catch(throwBackendError),
    close() {
      isClosed = true;
      return deleteApp(firestore.app);
    },
  };
}
