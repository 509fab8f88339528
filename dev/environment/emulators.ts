import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDevFunctions } from '../functions/build';
import { HOST, PROJECT_ID, type Ports } from './addresses';
import { getRuntimePath, REPOSITORY_ROOT } from './paths';
import { isPortInUse, requireCommand } from './prerequisites';
import { startServiceProcess, type Service } from './service-process';
import { waitUntil } from './wait-until';

const RELOAD_TIMEOUT_MS = 120_000;

function createEmulatorConfig(ports: Ports) {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: path.relative(REPOSITORY_ROOT, getRuntimePath(ports, 'functions')) },
    emulators: {
      auth: { host: HOST, port: ports.auth },
      firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host: HOST, port: ports.functions },
      hub: { host: HOST, port: ports.emulatorHub },
      logging: { host: HOST, port: ports.logging },
      eventarc: { host: HOST, port: ports.eventarc },
      tasks: { host: HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** With these variables and a fresh `motd.fetched`, the CLI connects to loopback only. */
async function createCliEnvironment(ports: Ports): Promise<Record<string, string>> {
  const configDirectory = getRuntimePath(ports, 'cli-config');
  await mkdir(path.join(configDirectory, 'configstore'), { recursive: true });
  await writeFile(
    path.join(configDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  // The CLI finds its emulators for the export on exit through a file in TMPDIR that is named after
  // the project. The directory also holds Unix sockets, so its path must be short.
  const temporaryDirectory = path.join(tmpdir(), `glazeday-${ports.hub}`);
  await mkdir(temporaryDirectory, { recursive: true });
  return {
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: configDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // The emulator starts one Node.js process for each concurrent request.
    FUNCTIONS_EMULATOR_PARALLEL: '6',
  };
}

interface EmulatorOptions {
  /** Keeps documents and users between runs. */
  dataDirectory?: string;
  signal?: AbortSignal;
}

function getPersistenceArguments(dataDirectory: string | undefined): string[] {
  if (!dataDirectory) return [];
  const importArguments = existsSync(dataDirectory) ? ['--import', dataDirectory] : [];
  return [...importArguments, '--export-on-exit', dataDirectory];
}

export async function startEmulators(
  ports: Ports,
  options: EmulatorOptions = {},
): Promise<Service> {
  await requireCommand('java', 'Install Java 17 or later.');
  await requireCommand('firebase', 'Install it with "npm install --global firebase-tools@14".');
  await buildDevFunctions(ports);

  // The CLI refuses rules and function sources outside the directory of its config file.
  const configPath = path.join(REPOSITORY_ROOT, `.firebase.${ports.hub}.json`);
  await writeFile(configPath, JSON.stringify(createEmulatorConfig(ports)));

  const emulators = await startServiceProcess({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      ...getPersistenceArguments(options.dataDirectory),
    ],
    cwd: getRuntimePath(ports),
    env: await createCliEnvironment(ports),
    logPath: getRuntimePath(ports, 'emulators.log'),
    readyPattern: /All emulators ready/,
    signal: options.signal,
  });
  return {
    async stop() {
      await emulators.stop();
      await rm(configPath, { force: true });
    },
  };
}

async function countFunctionLoads(ports: Ports): Promise<number> {
  const log = await readFile(getRuntimePath(ports, 'emulators.log'), 'utf8');
  return log.match(/Loaded functions definitions|Failed to load function/g)?.length ?? 0;
}

async function reloadFunctions(ports: Ports): Promise<void> {
  const previousLoadCount = await countFunctionLoads(ports);
  const { hasChanged } = await buildDevFunctions(ports);
  if (!hasChanged) return;
  await waitUntil('the emulator reloaded the functions', RELOAD_TIMEOUT_MS, async () => {
    return (await countFunctionLoads(ports)) > previousLoadCount;
  });
}

/** Reuses the emulators of `npm run emulators` if they are running, which saves their start time. */
export async function ensureEmulators(ports: Ports): Promise<Service> {
  if (!(await isPortInUse(ports.emulatorHub))) return startEmulators(ports);
  await reloadFunctions(ports);
  return { stop: () => Promise.resolve() };
}
