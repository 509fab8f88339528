import path from 'node:path';
import { execa } from 'execa';
import { createServer } from 'vite';
import { HOST, type Ports } from './addresses';
import { getRuntimePath, REPOSITORY_ROOT } from './paths';
import { startServiceProcess, type Service } from './service-process';

const PHONE_PROJECT = path.join(REPOSITORY_ROOT, 'dev/phone');
const OFFICE_PROJECT = path.join(REPOSITORY_ROOT, 'dev/office');
const EXPO_CLI = path.join(REPOSITORY_ROOT, 'node_modules/.bin/expo');

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function startPhoneDevServer(ports: Ports, signal: AbortSignal): Promise<Service> {
  return startServiceProcess({
    name: 'Metro',
    command: EXPO_CLI,
    args: ['start', '--localhost', '--port', String(ports.phone)],
    cwd: PHONE_PROJECT,
    env: { ...EXPO_ENVIRONMENT, NODE_OPTIONS: '--dns-result-order=ipv4first' },
    logPath: getRuntimePath(ports, 'metro.log'),
    readyPattern: /Waiting on http/,
    signal,
  });
}

export async function startOfficeDevServer(ports: Ports): Promise<Service> {
  const server = await createServer({
    root: OFFICE_PROJECT,
    logLevel: 'warn',
    server: { host: HOST, port: ports.office, strictPort: true },
  });
  await server.listen();
  return { stop: () => server.close() };
}

/** Builds the phone's dev entry for the browser, in production mode. */
export async function buildPhone(ports: Ports): Promise<void> {
  const outputDirectory = getRuntimePath(ports, 'phone');
  await execa(EXPO_CLI, ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: PHONE_PROJECT,
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
}

/** Builds the console's dev entry in production mode. */
export async function buildOffice(ports: Ports): Promise<void> {
  await execa('vite', ['build', '--outDir', getRuntimePath(ports, 'office'), '--emptyOutDir'], {
    cwd: OFFICE_PROJECT,
    env: { NODE_ENV: 'production' },
    preferLocal: true,
  });
}
