import { installerSchema, type Installer } from '@glazeday/domain/people';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, parseDocument } from './documents';
import { createRefusal } from './errors';

/** Reading in `transaction` makes a concurrent deactivation or deletion wait for its commit. */
export async function requireActiveInstaller(
  transaction: Transaction,
  installerId: string,
): Promise<Installer> {
  const snapshot = await transaction.get(getCollection('installers').doc(installerId));
  const installer = parseDocument(installerSchema, snapshot);
  if (!installer.active) {
    throw createRefusal('installer_inactive', `Installer ${installerId} is not active`);
  }
  return installer;
}
