import {once} from 'node:events';
import {
  createServer,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';

import {LOOPBACK_HOST} from '../ports';

export const sendJson = (
  response: ServerResponse,
  status: number,
  body: unknown,
) => {
  response.writeHead(status, {'Content-Type': 'application/json'});
  response.end(JSON.stringify(body));
};

/** A `port` of 0 selects a free port. */
export const startHttpServer = async (
  port: number,
  handleRequest: RequestListener,
) => {
  const server = createServer(handleRequest).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_HOST}:${address.port}`,
    stop: () => server.close().closeAllConnections(),
  };
};
