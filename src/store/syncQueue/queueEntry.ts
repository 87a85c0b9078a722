import type {TemplateSubmission} from '../../domain/fieldTemplate';
import type {FollowedEvent} from '../../domain/followedEvent';
import type {Photo} from '../../domain/photo';
import type {RobotProfileEdit} from '../../domain/robotProfile';
import type {ScoutCard} from '../../domain/scoutCard';
import type {TeamColorsChange} from '../../domain/scoutTeam';

export type QueuePayload =
  | {kind: 'card'; record: ScoutCard; existsOnServer: boolean}
  | {kind: 'photo'; record: Photo}
  | {kind: 'robotProfile'; record: RobotProfileEdit}
  | {kind: 'follow'; record: FollowedEvent}
  | {kind: 'teamColors'; record: TeamColorsChange}
  | {kind: 'template'; record: TemplateSubmission};

export type EntryKind = QueuePayload['kind'];

/** The latest unsynced change to one record. */
export type QueueEntry = QueuePayload & {
  id: string;
  /** The user who made the change. */
  userId: string;
  /** Orders the uploads. */
  createdAt: number;
  syncState: 'pending' | 'failed';
  /** The reason for a failure, in the user's words. */
  syncError: string | null;
};

export type QueueEntryOf<Kind extends EntryKind> = Extract<
  QueueEntry,
  {kind: Kind}
>;

export type QueuedRecords = {
  [Payload in QueuePayload as Payload['kind']]: Payload['record'];
};

/** `key` is the record's id; for a template it is the workspace's id. */
export const getEntryId = (kind: EntryKind, key: string) => `${kind}:${key}`;

// A workspace queues one template at a time: with two, a retry could publish
// the older submission after the newer one.
export const getEntryKey = ({kind, record}: QueuePayload) =>
  kind === 'template' ? record.scoutTeamId : record.id;

export const isEntryOfKind = <Kind extends EntryKind>(
  entry: QueueEntry | undefined,
  kind: Kind,
): entry is QueueEntryOf<Kind> => entry?.kind === kind;

export const markFailed = (
  entry: QueueEntry,
  syncError: string,
): QueueEntry => ({
  ...entry,
  syncState: 'failed',
  syncError,
});

export const markPending = (entry: QueueEntry): QueueEntry => ({
  ...entry,
  syncState: 'pending',
  syncError: null,
});
