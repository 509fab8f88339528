import type {
  OfficeCommandInput,
  OfficeCommandName,
  OfficeCommandResult,
} from '@glazeday/domain/api/office';
import { COLLECTIONS } from '@glazeday/domain/collections';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { getFunctionsUrl, type Ports } from './addresses';
import { connectAdmin } from './admin';
import { createSignedInApp } from './sign-in';

/** The test login of the office console. */
export const DISPATCHER = { id: 'dispatcher', email: 'dispatcher@glaserei.example' };

/** Creates the dispatcher's account and membership if needed, and returns a custom token. */
export async function createDispatcherToken(ports: Ports): Promise<string> {
  const { auth, firestore } = connectAdmin(ports);
  const { users } = await auth.getUsers([{ uid: DISPATCHER.id }]);
  if (users.length === 0) {
    await auth.createUser({ uid: DISPATCHER.id, email: DISPATCHER.email, emailVerified: true });
    await firestore
      .collection(COLLECTIONS.officeMembers)
      .doc(DISPATCHER.id)
      .set({ ...DISPATCHER, createdAt: new Date() });
  }
  return auth.createCustomToken(DISPATCHER.id);
}

export async function signInDispatcher(ports: Ports) {
  const { app, user } = await createSignedInApp(ports, await createDispatcherToken(ports));
  const commandUrl = `${getFunctionsUrl(ports.functions)}/runOfficeCommand`;

  async function runCommand<Name extends OfficeCommandName>(
    command: Name,
    input: OfficeCommandInput<Name>,
  ) {
    const response = await httpsCallableFromURL(getFunctions(app), commandUrl)({ command, input });
    return response.data as OfficeCommandResult<Name>;
  }

  return { app, user, runCommand };
}

export type Dispatcher = Awaited<ReturnType<typeof signInDispatcher>>;
