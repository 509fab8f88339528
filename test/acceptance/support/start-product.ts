import { ensureEmulators } from '../../../dev/environment/emulators';
import { serveSinglePageApp } from '../../../dev/environment/http-server';
import { getRuntimePath } from '../../../dev/environment/paths';
import { TEST_PORTS } from '../../../dev/environment/test-ports';
import { buildOffice, buildPhone } from '../../../dev/environment/web-apps';
import { startHub } from '../../../dev/hub/server';

/** Builds and serves the phone and the console, and returns a function that stops everything. */
export default async function startProduct() {
  const skippedBuilds = process.env.GLAZEDAY_SKIP_BUILD?.split(',') ?? [];
  if (!skippedBuilds.includes('office')) await buildOffice(TEST_PORTS);
  if (!skippedBuilds.includes('phone')) await buildPhone(TEST_PORTS);

  const services = [
    await startHub(TEST_PORTS),
    await serveSinglePageApp(getRuntimePath(TEST_PORTS, 'phone'), TEST_PORTS.phone),
    await serveSinglePageApp(getRuntimePath(TEST_PORTS, 'office'), TEST_PORTS.office),
    await ensureEmulators(TEST_PORTS),
  ];
  return async () => {
    await Promise.all(services.map((service) => service.stop()));
  };
}
