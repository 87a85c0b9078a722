import mapValues from 'lodash/mapValues';

/** The `demo-` prefix keeps the Firebase CLI away from real services. */
export const PROJECT_ID = 'demo-pitcard';

export const LOOPBACK_HOST = '127.0.0.1';

// With an offset of up to 900, these stay below 8000-9000, the range in which
// the Firebase CLI opens random ports.
export const DEFAULT_PORTS = {
  preview: 7010,
  auth: 7011,
  firestore: 7012,
  functions: 7013,
  smtp: 7014,
  mailbox: 7015,
  directory: 7016,
  firestoreWebsocket: 7017,
  hub: 7018,
  logging: 7019,
  eventarc: 7020,
  tasks: 7021,
};

export type PortName = keyof typeof DEFAULT_PORTS;

export const getPorts = (offset: number) =>
  mapValues(DEFAULT_PORTS, port => port + offset);

/** Selects a stack of servers. Stacks whose offsets differ by 12 or more coexist. */
export const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);

export const PORTS = getPorts(PORT_OFFSET);
