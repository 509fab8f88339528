import { once } from 'node:events';
import net from 'node:net';
import which from 'which';
import { HOST } from './addresses';

/** A problem with the developer's machine. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

export async function requireCommand(command: string, installHint: string): Promise<void> {
  if (!(await which(command, { nothrow: true }))) {
    throw new SetupError(`"${command}" is not on PATH. ${installHint}`);
  }
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = net.connect(port, HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isPortInUse(port)) {
      throw new SetupError(
        `Port ${port} is in use. Stop the program that uses it, or set GLAZEDAY_BASE_PORT.`,
      );
    }
  }
}
