export type Unsubscribe = () => void;

export interface Observer<Data> {
  /** Receives only data that the server has confirmed. */
  onData: (data: Data) => void;
  /** The connection dropped. The subscription continues when it returns. */
  onDisconnect?: () => void;
  /** The subscription has ended. */
  onError: (error: unknown) => void;
}

/** Delivers the whole result, for a user id or a workspace id, on each change. */
export type Subscription<Data> = (
  id: string,
  observer: Observer<Data>,
) => Unsubscribe;

export interface ChangeQuery {
  scoutTeamId: string;
  /** A server timestamp in milliseconds; 0 selects every record. */
  updatedAfter: number;
}

export interface ChangeSet<SyncedRecord> {
  records: SyncedRecord[];
  /** The highest `serverUpdatedAt` in `records`, or 0 when it is empty. */
  maxServerUpdatedAt: number;
}

/** Delivers every matching record first, and then only the changed ones. */
export type ChangeSubscription<SyncedRecord> = (
  query: ChangeQuery,
  observer: Observer<ChangeSet<SyncedRecord>>,
) => Unsubscribe;
