import { startEmulators } from './environment/emulators';
import { runServices } from './environment/run-services';
import { TEST_PORTS } from './environment/test-ports';

await runServices(async (services, signal) => {
  services.push(await startEmulators(TEST_PORTS, { signal }));
  console.log('The emulators are ready. Tests reuse them until you press Ctrl-C.');
});
