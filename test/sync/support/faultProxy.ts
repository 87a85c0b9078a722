import type {IncomingMessage, ServerResponse} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';

import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '../../../dev/ports';
import {sendJson, startHttpServer} from '../../../dev/servers/httpServer';
import {createErrorBody, type ErrorStatusCode} from './firestoreErrors';

/** Only with `dropResponse` does the request reach the server. */
export type Fault = 'reset' | 'stall' | 'dropResponse' | ErrorStatusCode;

export interface ProxiedRequest {
  /** A Firestore method (`commit`, `batchGet`, `runQuery`) or a callable's name. */
  name: string;
  body: string;
}

/** Returns null to forward the request unchanged. */
export type FaultSelector = (request: ProxiedRequest) => Fault | null;

const selectNoFault: FaultSelector = () => null;

const getRequestName = (url: string) =>
  url.replace(/\?.*/, '').replace(/.*[/:]/, '');

const forwardRequest = async (
  {url = '', method, headers: {authorization}}: IncomingMessage,
  body: string,
) => {
  const port = url.startsWith(`/${PROJECT_ID}/`)
    ? PORTS.functions
    : PORTS.firestore;
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}${url}`, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(authorization && {authorization}),
    },
    body,
  });
  const json: unknown = await response.json();
  return {status: response.status, json};
};

/** Starts an HTTP proxy to the Firestore and Functions emulators, on a free loopback port. */
export const startFaultProxy = async () => {
  const requestNames: string[] = [];
  let selectFault = selectNoFault;
  let roundTripMs = 0;

  const handleRequest = async (
    request: IncomingMessage,
    response: ServerResponse,
  ) => {
    const name = getRequestName(request.url ?? '');
    const body = await readText(request);
    const fault = selectFault({name, body});
    requestNames.push(name);
    if (fault === 'stall') {
      return;
    }

    await sleep(roundTripMs / 2);
    if (fault === 'reset') {
      request.socket.resetAndDestroy();
      return;
    }
    const {status, json} =
      typeof fault === 'number'
        ? {status: fault, json: createErrorBody(fault)}
        : await forwardRequest(request, body);

    await sleep(roundTripMs / 2);
    if (fault === 'dropResponse') {
      response.destroy();
    } else {
      sendJson(response, status, json);
    }
  };

  const server = await startHttpServer(0, (request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });

  return {
    port: Number(new URL(server.url).port),
    setFaults: (selector: FaultSelector) => {
      selectFault = selector;
    },
    clearFaults: () => {
      selectFault = selectNoFault;
    },
    /** Adds `latencyMs` to each round trip, half in each direction. */
    setLatency: (latencyMs: number) => {
      roundTripMs = latencyMs;
    },
    countRequests: (name: string) =>
      requestNames.filter(requestName => requestName === name).length,
    stop: server.stop,
  };
};

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
