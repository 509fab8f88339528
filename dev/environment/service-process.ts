import { readFile, writeFile } from 'node:fs/promises';
import { execa } from 'execa';
import killProcessTree from 'tree-kill';
import { SetupError } from './prerequisites';
import { waitUntil } from './wait-until';

const START_TIMEOUT_MS = 240_000;
const SHUTDOWN_TIMEOUT_MS = 30_000;

export interface Service {
  stop(): Promise<void>;
}

interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  logPath: string;
  readyPattern: RegExp;
  /** Aborts a start that is still in progress. */
  signal?: AbortSignal;
}

/** Starts a long-running process and resolves when its log matches `readyPattern`. */
export async function startServiceProcess(options: ProcessOptions): Promise<Service> {
  await writeFile(options.logPath, '');
  const log = { file: options.logPath, append: true };
  const subprocess = execa(options.command, options.args, {
    cwd: options.cwd,
    env: options.env,
    stdin: 'ignore',
    stdout: log,
    stderr: log,
    buffer: false,
    reject: false,
    // In its own process group it gets only our SIGINT. After a second one, the Firebase CLI
    // exits without stopping its Java process.
    detached: true,
  });
  let hasExited = false;
  const exit = subprocess.then(() => (hasExited = true));

  async function stop() {
    subprocess.kill('SIGINT');
    const timer = setTimeout(() => {
      if (subprocess.pid) killProcessTree(subprocess.pid, 'SIGKILL');
    }, SHUTDOWN_TIMEOUT_MS);
    await exit;
    clearTimeout(timer);
  }

  try {
    await waitUntil(`${options.name} started`, START_TIMEOUT_MS, async () => {
      options.signal?.throwIfAborted();
      if (hasExited)
        throw new SetupError(`${options.name} failed to start; see ${options.logPath}`);
      return options.readyPattern.test(await readFile(options.logPath, 'utf8'));
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
