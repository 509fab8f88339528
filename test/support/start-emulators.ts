import { ensureEmulators } from '../../dev/environment/emulators';
import { TEST_PORTS } from '../../dev/environment/test-ports';

export default async function setUpEmulators() {
  const emulators = await ensureEmulators(TEST_PORTS);
  return () => emulators.stop();
}
