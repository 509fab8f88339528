import { once } from 'node:events';
import { SetupError } from './prerequisites';
import type { Service } from './service-process';

type StartServices = (services: Service[], signal: AbortSignal) => Promise<void>;

/** Runs until Ctrl-C or a start-up failure, then stops every service that `start` has added. */
export async function runServices(start: StartServices): Promise<void> {
  const services: Service[] = [];
  const shutdown = new AbortController();
  const shutdownRequest = once(shutdown.signal, 'abort');
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => shutdown.abort());
  }

  try {
    await start(services, shutdown.signal);
    await shutdownRequest;
  } catch (error) {
    if (!shutdown.signal.aborted) {
      console.error(error instanceof SetupError ? error.message : error);
      process.exitCode = 1;
    }
  }
  await Promise.all(services.map((service) => service.stop()));
  process.exit();
}
