import { once } from 'node:events';
import { connect, createServer, isIPv4 } from 'node:net';
import { pipeline } from 'node:stream';
import { getOrigin, getPorts, HOST } from './environment/addresses';
import { SetupError } from './environment/prerequisites';
import { runServices } from './environment/run-services';

// `npm run dev` listens on loopback only. This relay lets a phone on the same Wi-Fi reach it.
const { phoneProxy: port } = getPorts(Number(process.env.GLAZEDAY_BASE_PORT ?? 4700));
const [address = ''] = process.argv.slice(2);

await runServices(async () => {
  if (!isIPv4(address)) {
    throw new SetupError("Usage: npm run dev:relay -- <this computer's IPv4 address>");
  }
  const server = createServer((socket) => {
    pipeline(socket, connect(port, HOST), socket, () => socket.destroy());
  });
  await once(server.listen(port, address), 'listening');
  console.log(`Anyone on this network can now reach the emulators at ${getOrigin(port, address)}`);
});
