import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { HOST } from './addresses';
import type { Service } from './service-process';

/** Listens on loopback. Port 0 selects a free port. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
): Promise<Service & { port: number }> {
  const server = createServer(listener).listen(port, HOST);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function serveSinglePageApp(directory: string, port: number): Promise<Service> {
  const app = express()
    .use(express.static(directory))
    .use((_request, response) => response.sendFile('index.html', { root: directory }));
  return startHttpServer(app, port);
}
