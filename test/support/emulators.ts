import { readFile, rm, writeFile } from 'node:fs/promises';
import { getOrigin, PROJECT_ID } from '../../dev/environment/addresses';
import { connectAdmin } from '../../dev/environment/admin';
import { getRuntimePath } from '../../dev/environment/paths';
import { TEST_PORTS } from '../../dev/environment/test-ports';
import { waitUntil } from '../../dev/environment/wait-until';
import { readOutbox } from '../../dev/functions/outbox';

const RESET_TIMEOUT_MS = 60_000;
const OUTBOX_PATH = getRuntimePath(TEST_PORTS, 'outbox.jsonl');

export const MEDIA_DIRECTORY = getRuntimePath(TEST_PORTS, 'media');
export const { auth, firestore } = connectAdmin(TEST_PORTS);

/** The Firestore emulator refuses the request while a transaction of the last test holds a lock. */
function sendDelete(url: string) {
  return waitUntil(`DELETE ${url} succeeded`, RESET_TIMEOUT_MS, async () => {
    const response = await fetch(url, { method: 'DELETE' });
    return response.ok;
  });
}

/** Erases every document, user, media file and outbox entry. */
export async function resetEmulators() {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  await Promise.all([
    sendDelete(`${getOrigin(TEST_PORTS.firestore)}/${projectPath}/databases/(default)/documents`),
    sendDelete(`${getOrigin(TEST_PORTS.auth)}/${projectPath}/accounts`),
    rm(MEDIA_DIRECTORY, { recursive: true, force: true, maxRetries: 3 }),
    writeFile(OUTBOX_PATH, ''),
  ]);
}

/** Frees the coverage data that the Firestore emulator keeps for every rule evaluation. */
export async function reloadRules() {
  const content = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  const url = `${getOrigin(TEST_PORTS.firestore)}/emulator/v1/projects/${PROJECT_ID}:securityRules`;
  const body = JSON.stringify({ rules: { files: [{ content }] } });
  const response = await fetch(url, { method: 'PUT', body });
  if (!response.ok) throw new Error(`PUT ${url} failed with status ${response.status}`);
}

export function readSentMessages() {
  return readOutbox(OUTBOX_PATH);
}

export async function readDocument(collection: string, id: string) {
  return (await firestore.collection(collection).doc(id).get()).data();
}

export async function readCollection(collection: string) {
  return (await firestore.collection(collection).get()).docs.map((document) => document.data());
}
