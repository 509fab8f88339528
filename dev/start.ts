import { watch } from 'node:fs';
import path from 'node:path';
import { getOrigin, getPorts } from './environment/addresses';
import { startEmulators } from './environment/emulators';
import { getRuntimePath, REPOSITORY_ROOT } from './environment/paths';
import { requireFreePorts } from './environment/prerequisites';
import { runServices } from './environment/run-services';
import { startOfficeDevServer, startPhoneDevServer } from './environment/web-apps';
import { buildDevFunctions } from './functions/build';
import { startHub } from './hub/server';
import { seedSampleDay } from './sample-data/seed';

const ports = getPorts(Number(process.env.GLAZEDAY_BASE_PORT ?? 4700));

function rebuildFunctionsOnChange() {
  for (const directory of ['functions/src', 'domain/src']) {
    watch(path.join(REPOSITORY_ROOT, directory), { recursive: true }, () => {
      buildDevFunctions(ports).catch(() => console.error('The functions were not rebuilt.'));
    });
  }
}

await runServices(async (services, signal) => {
  await requireFreePorts(Object.values(ports));
  const dataDirectory = getRuntimePath(ports, 'emulator-data');
  services.push(await startEmulators(ports, { dataDirectory, signal }));
  console.log('Building the phone app. The first time takes a minute or two.');
  services.push(await startPhoneDevServer(ports, signal));
  services.push(await startOfficeDevServer(ports));
  await seedSampleDay(ports);
  services.push(await startHub(ports));
  rebuildFunctionsOnChange();
  console.log(`Glazeday is running at ${getOrigin(ports.hub)}`);
});
