import { watch } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import express, { type Response } from 'express';
import { getOrigin, type Ports } from '../environment/addresses';
import { createDispatcherToken } from '../environment/dispatcher';
import { startHttpServer } from '../environment/http-server';
import { getRuntimePath } from '../environment/paths';
import type { Service } from '../environment/service-process';
import { readOutbox } from '../functions/outbox';
import { startFaultProxy, type FaultSelector } from '../network/fault-proxy';
import type { HubEvent } from './api';
import { listInbox } from './inbox';

async function buildPage(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: path.join(import.meta.dirname, 'page'),
    entryPoints: ['index.html', 'main.tsx'],
    outdir: outputDirectory,
    bundle: true,
    format: 'esm',
    jsx: 'automatic',
    loader: { '.html': 'copy', '.svg': 'file', '.woff': 'file', '.woff2': 'file' },
  });
}

async function watchPushMessages(ports: Ports, onPush: (event: HubEvent) => void) {
  const outboxPath = getRuntimePath(ports, 'outbox.jsonl');
  const seenEntries = new Set((await readOutbox(outboxPath)).map((entry) => JSON.stringify(entry)));

  async function forwardNewEntries() {
    for (const entry of await readOutbox(outboxPath)) {
      const key = JSON.stringify(entry);
      if (entry.channel !== 'push' || seenEntries.has(key)) continue;
      seenEntries.add(key);
      onPush({ type: 'push', pushToken: entry.to, message: entry.message });
    }
  }
  return watch(outboxPath, () => void forwardNewEntries());
}

/** Starts the dev page with its API, and the proxy through which the phone reaches the emulators. */
export async function startHub(
  ports: Ports,
  selectOnlineFault: FaultSelector = () => null,
): Promise<Service> {
  let isOnline = true;
  const subscribers = new Set<Response>();

  function sendEvent(recipients: Iterable<Response>, event: HubEvent) {
    for (const recipient of recipients) recipient.write(`data: ${JSON.stringify(event)}\n\n`);
  }

  const pageDirectory = getRuntimePath(ports, 'hub');
  await buildPage(pageDirectory);

  const app = express()
    .use(express.static(pageDirectory))
    .get('/console', async (_request, response) => {
      const customToken = await createDispatcherToken(ports);
      response.redirect(`${getOrigin(ports.office)}/#customToken=${customToken}`);
    })
    .get('/api/inbox', async (_request, response) => {
      response.json(await listInbox(ports));
    })
    .put('/api/network/:state', (request, response) => {
      isOnline = request.params.state === 'online';
      sendEvent(subscribers, { type: 'network', isOnline });
      response.sendStatus(204);
    })
    .get('/api/events', (_request, response) => {
      response.writeHead(200, {
        'content-type': 'text/event-stream',
        'access-control-allow-origin': getOrigin(ports.phone),
      });
      subscribers.add(response);
      response.on('close', () => subscribers.delete(response));
      sendEvent([response], { type: 'network', isOnline });
    });

  const server = await startHttpServer(app, ports.hub);
  const proxy = await startFaultProxy(ports, ports.phoneProxy);
  proxy.setFaultSelector((request) =>
    isOnline ? selectOnlineFault(request) : { type: 'drop_request' },
  );
  const pushWatcher = await watchPushMessages(ports, (event) => {
    if (isOnline) sendEvent(subscribers, event);
  });

  return {
    async stop() {
      pushWatcher.close();
      await Promise.all([server.stop(), proxy.stop()]);
    },
  };
}
