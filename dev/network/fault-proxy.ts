import { once } from 'node:events';
import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { MediaRefusal } from '@glazeday/domain/api/media';
import { HOST, PROJECT_ID, type Ports } from '../environment/addresses';
import { startHttpServer } from '../environment/http-server';
import type { Service } from '../environment/service-process';

export interface ProxiedRequest {
  service: 'auth' | 'firestore' | 'functions';
  method: string;
  url: string;
  authorization: string | undefined;
  body: Buffer;
}

export type Fault =
  | { type: 'drop_request' | 'truncate_request' | 'repeat_request' }
  | { type: 'drop_response' | 'truncate_response' | 'withhold_response' }
  | { type: 'delay'; requestMs: number; responseMs: number }
  /** The client sees a failure, and the server gets the request `delayMs` later. */
  | { type: 'late_request'; delayMs: number }
  /** The request succeeds, and the server gets a copy `delayMs` later. */
  | { type: 'late_copy'; delayMs: number }
  | { type: 'expired_token' }
  | { type: 'captive_portal'; status: number };

export type FaultSelector = (request: ProxiedRequest) => Fault | null | Promise<Fault | null>;

export interface FaultProxy extends Service {
  port: number;
  setFaultSelector(selector: FaultSelector): void;
  /** Resolves when no request is running or waiting to be delivered late. */
  waitUntilIdle(): Promise<void>;
}

/** The answers to an expired ID token in production, which the Firestore emulator would accept. */
const EXPIRED_TOKEN_BODIES = {
  firestore: { error: { code: 401, status: 'UNAUTHENTICATED', message: 'The token has expired' } },
  media: { reason: 'unauthenticated', message: 'The token has expired' } satisfies MediaRefusal,
};

function getService(url: string): ProxiedRequest['service'] {
  if (url.startsWith(`/${PROJECT_ID}/`)) return 'functions';
  return /^\/(identitytoolkit|securetoken)\./.test(url) ? 'auth' : 'firestore';
}

function getFirstHalf(body: Buffer): Buffer {
  return body.subarray(0, Math.floor(body.length / 2));
}

/** Serves the Auth, Firestore (REST) and Functions emulators on one port and injects faults. */
export async function startFaultProxy(ports: Ports, listenPort = 0): Promise<FaultProxy> {
  let selectFault: FaultSelector = () => null;
  const runningRequests = new Set<Promise<unknown>>();

  async function handleRequest(incoming: IncomingMessage, response: ServerResponse) {
    const { method = 'GET', url = '/', headers } = incoming;
    const { authorization } = headers;
    const service = getService(url);
    const body = await buffer(incoming);
    const fault = await selectFault({ service, method, url, authorization, body });

    function openUpstream() {
      return sendRequest({ host: HOST, port: ports[service], method, path: url, headers });
    }

    async function forwardRequest() {
      const [reply] = (await once(openUpstream().end(body), 'response')) as [IncomingMessage];
      return { status: reply.statusCode ?? 502, headers: reply.headers, body: await buffer(reply) };
    }

    switch (fault?.type) {
      case 'drop_request':
        return response.destroy();
      case 'truncate_request': {
        const upstream = openUpstream().on('error', () => response.destroy());
        return upstream.write(getFirstHalf(body), () => upstream.destroy());
      }
      case 'captive_portal':
        return response
          .writeHead(fault.status, { 'content-type': 'text/html' })
          .end('<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>');
      case 'expired_token':
        return response
          .writeHead(401, { 'content-type': 'application/json' })
          .end(JSON.stringify(EXPIRED_TOKEN_BODIES[service === 'firestore' ? service : 'media']));
      case 'late_request':
        response.destroy();
        return sleep(fault.delayMs).then(forwardRequest);
      case 'repeat_request':
        await forwardRequest();
        break;
      case 'delay':
        await sleep(fault.requestMs);
    }

    const reply = await forwardRequest();

    switch (fault?.type) {
      case 'drop_response':
        return response.destroy();
      case 'withhold_response':
        return;
      case 'truncate_response':
        return response
          .writeHead(reply.status, reply.headers)
          .write(getFirstHalf(reply.body), () => response.destroy());
      case 'delay':
        await sleep(fault.responseMs);
    }
    response.writeHead(reply.status, reply.headers).end(reply.body);
    if (fault?.type === 'late_copy') await sleep(fault.delayMs).then(forwardRequest);
  }

  const server = await startHttpServer((request, response) => {
    const runningRequest = handleRequest(request, response)
      .catch(() => response.destroy())
      .finally(() => runningRequests.delete(runningRequest));
    runningRequests.add(runningRequest);
  }, listenPort);

  return {
    ...server,
    setFaultSelector(selector) {
      selectFault = selector;
    },
    async waitUntilIdle() {
      while (runningRequests.size > 0) await Promise.all(runningRequests);
    },
  };
}
