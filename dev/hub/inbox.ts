import { getOrigin, PROJECT_ID, type Ports } from '../environment/addresses';
import { getRuntimePath } from '../environment/paths';
import { readOutbox } from '../functions/outbox';
import type { InboxMessage } from './api';

interface AuthEmulatorLinks {
  oobCodes: { email: string; oobCode: string; oobLink: string }[];
}

async function listSignInLinks(ports: Ports): Promise<InboxMessage[]> {
  const url = `${getOrigin(ports.auth)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = (await (await fetch(url)).json()) as AuthEmulatorLinks;
  return oobCodes.map(({ email, oobCode, oobLink }) => ({
    id: oobCode,
    channel: 'email',
    to: email,
    text: 'Sign in to Glazeday',
    link: oobLink,
  }));
}

/** Returns the unused sign-in links, then the mail and SMS of the functions, newest first. */
export async function listInbox(ports: Ports): Promise<InboxMessage[]> {
  const entries = await readOutbox(getRuntimePath(ports, 'outbox.jsonl'));
  const messages = entries
    .filter((entry) => entry.channel !== 'push')
    .map(({ channel, to, text }, index) => ({ id: String(index), channel, to, text }));
  return [...messages, ...(await listSignInLinks(ports))].reverse();
}
