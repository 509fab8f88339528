import { getPorts } from './addresses';

/** Tests erase the emulators' data, so they never use the ports of `npm run dev`. */
export const TEST_PORTS = getPorts(Number(process.env.GLAZEDAY_TEST_BASE_PORT ?? 4800));
