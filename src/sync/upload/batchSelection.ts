import takeWhile from 'lodash/takeWhile';

import type {QueueEntry} from '../../store/syncQueue/queueEntry';

// Rules allow 20 document lookups per batch, and each card makes one.
const CARD_BATCH_SIZE = 20;

/** The entries of one request: several of the user's own cards, or any one entry. */
export type Batch = [QueueEntry, ...QueueEntry[]];

export type BatchSelector = (queue: {
  pendingEntries: QueueEntry[];
  /** The pending entries that are not in backoff. */
  dueEntries: QueueEntry[];
}) => Batch | null;

/** Only these are written directly; an admin's change goes through a function. */
export const isOwnCardEntry = (entry: QueueEntry) =>
  entry.kind === 'card' && entry.record.authorId === entry.userId;

export const selectRecordBatch: BatchSelector = ({dueEntries}) => {
  const [firstEntry, ...laterEntries] = dueEntries
    .filter(entry => entry.kind !== 'photo')
    .slice(0, CARD_BATCH_SIZE);
  if (!firstEntry) {
    return null;
  }
  return isOwnCardEntry(firstEntry)
    ? [firstEntry, ...takeWhile(laterEntries, isOwnCardEntry)]
    : [firstEntry];
};

/** Photos wait until no card is pending, so that cards get the bandwidth. */
export const selectPhotoBatch: BatchSelector = ({
  pendingEntries,
  dueEntries,
}) => {
  const photoEntry = dueEntries.find(entry => entry.kind === 'photo');
  const hasPendingCard = pendingEntries.some(entry => entry.kind === 'card');
  return photoEntry && !hasPendingCard ? [photoEntry] : null;
};
