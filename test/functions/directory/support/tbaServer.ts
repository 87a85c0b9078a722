import {once} from 'node:events';
import {createServer} from 'node:http';

export const API_KEY = 'test-api-key';

/** The body is HTML, like that of an error from a proxy. */
export const createErrorHandler = statusCode => response =>
  response.writeHead(statusCode).end('<html>Error</html>');

/**
 * A route is a sequence of replies whose last one repeats. A reply is a JSON
 * body, or a function that handles the `ServerResponse`.
 */
export const createTbaServer = () => {
  const routes = new Map();
  const requests = [];
  let openRequestCount = 0;

  const httpServer = createServer((request, response) => {
    openRequestCount++;
    response.on('close', () => openRequestCount--);
    requests.push({
      path: request.url,
      apiKey: request.headers['x-tba-auth-key'],
      openRequestCount,
    });

    const replies = routes.get(request.url) ?? [[]];
    const reply = replies.length > 1 ? replies.shift() : replies[0];
    // The delay makes concurrent requests overlap in `openRequestCount`.
    setTimeout(
      () =>
        typeof reply === 'function'
          ? reply(response)
          : response.end(JSON.stringify(reply)),
      2,
    );
  });

  return {
    requests,
    getBaseUrl: () => `http://127.0.0.1:${httpServer.address().port}`,
    getRequestPaths: (prefix = '/') =>
      requests.map(({path}) => path).filter(path => path.startsWith(prefix)),
    setRoute: (path, ...replies) => routes.set(path, replies),
    clearRoutes: () => routes.clear(),
    clearRequests: () => requests.splice(0),
    start: () => once(httpServer.listen(0, '127.0.0.1'), 'listening'),
    stop: () => {
      httpServer.closeAllConnections();
      return once(httpServer.close(), 'close');
    },
  };
};
