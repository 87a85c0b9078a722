import {ServiceError} from '../../src/services/serviceError';
import {createFakeConnectivity} from './fakeConnectivity';

/** Decides what happens to one request. `send` delivers it to the server. */
type Interceptor = (send: () => unknown, input: unknown) => unknown;

const createConnectionError = () =>
  new ServiceError('unavailable', 'The connection was reset');

export const stallRequest: Interceptor = () => new Promise(() => {});

export const resetRequest: Interceptor = () =>
  Promise.reject(createConnectionError());

export const dropResponse: Interceptor = async send => {
  await send();
  throw createConnectionError();
};

export const rejectRequest =
  (error: ServiceError): Interceptor =>
  () =>
    Promise.reject(error);

/** The request takes `delayMs` to reach the server. */
export const delayRequest =
  (delayMs: number): Interceptor =>
  async send => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return send();
  };

/** The server handles the request at once, and the response takes `delayMs`. */
export const delayResponse =
  (delayMs: number): Interceptor =>
  async send => {
    try {
      return await send();
    } finally {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  };

/** One device's connection to the fake server. */
export const createFakeNetwork = () => {
  const {connectivity, isOnline, setOnline} = createFakeConnectivity();
  const interceptors = new Map<string, Interceptor>();
  const requests: {name: string; input: unknown; sentAt: number}[] = [];

  return {
    connectivity,
    isOnline,
    setOnline,
    /** Applies `interceptor` to every call of the service method `name`. */
    intercept: (name: string, interceptor: Interceptor) =>
      void interceptors.set(name, interceptor),
    clearInterceptors: () => interceptors.clear(),
    getRequests: (name: string) =>
      requests.filter(request => request.name === name),
    /** Wraps a server-side handler as the service method `name`. */
    createRequest:
      (name: string, handler) =>
      async (...args) => {
        requests.push({name, input: args[0], sentAt: Date.now()});
        if (!isOnline()) {
          throw createConnectionError();
        }
        const send = () => handler(...args);
        const interceptor = interceptors.get(name);
        return interceptor ? interceptor(send, args[0]) : send();
      },
  };
};

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;
