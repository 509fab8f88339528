import path from 'node:path';
import { execa } from 'execa';
import { createServer } from 'vite';
import { getOrigin, HOST, type Ports } from './addresses';
import { getRuntimePath, REPOSITORY_ROOT } from './paths';
import { startServiceProcess, type Service } from './service-process';

const PHONE_PROJECT = path.join(REPOSITORY_ROOT, 'dev/phone');
const OFFICE_PROJECT = path.join(REPOSITORY_ROOT, 'dev/office');
const EXPO_CLI = path.join(REPOSITORY_ROOT, 'node_modules/.bin/expo');

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Metro builds on the first request, which would otherwise leave the phone blank for a minute. */
async function requestFirstBundle(ports: Ports, signal: AbortSignal): Promise<void> {
  const origin = getOrigin(ports.phone);
  const html = await (await fetch(origin, { signal })).text();
  const bundlePath = /<script src="(.+?)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${origin} has no script element`);
  await (await fetch(origin + bundlePath, { signal })).arrayBuffer();
}

/** Resolves when the phone app is built. */
export async function startPhoneDevServer(ports: Ports, signal: AbortSignal): Promise<Service> {
  const metro = await startServiceProcess({
    name: 'Metro',
    command: EXPO_CLI,
    args: ['start', '--localhost', '--port', String(ports.phone)],
    cwd: PHONE_PROJECT,
    env: {
      ...EXPO_ENVIRONMENT,
      // Otherwise Expo downloads the React Native DevTools, even in offline mode.
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    logPath: getRuntimePath(ports, 'metro.log'),
    readyPattern: /Waiting on http/,
    signal,
  });
  try {
    await requestFirstBundle(ports, signal);
  } catch (error) {
    await metro.stop();
    throw error;
  }
  return metro;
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
