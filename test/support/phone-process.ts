import { createSyncEngine } from '../../phone/src/sync/create-sync-engine';
import type { EngineDependencies } from '../../phone/src/sync/dependencies';

/** Creates an engine that `kill` cuts off from its ports, as the end of the app's process would. */
export function createPhoneProcess(dependencies: EngineDependencies) {
  let isKilled = false;

  function guardPort<Port extends object>(port: Port): Port {
    return new Proxy(port, {
      get:
        (target, method) =>
        async (...parameters) => {
          if (isKilled) throw new Error(`${String(method)} was called after the app was killed`);
          return target[method](...parameters);
        },
    });
  }

  const engine = createSyncEngine({
    ...dependencies,
    secretStore: guardPort(dependencies.secretStore),
    databaseFile: guardPort(dependencies.databaseFile),
    fileStore: guardPort(dependencies.fileStore),
    backend: guardPort(dependencies.backend),
    reportError(error) {
      if (!isKilled) dependencies.reportError(error);
    },
  });

  return {
    engine,
    kill() {
      isKilled = true;
      // Only releases timers and requests, because no port is reachable any more.
      void engine.stop();
    },
  };
}
