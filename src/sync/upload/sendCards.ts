import isEqual from 'lodash/isEqual';

import type {ScoutCard} from '../../domain/scoutCard';
import {applyTimeout} from '../../services/requestTimeout';
import {hasErrorCode, hasFailureReason} from '../../services/serviceError';
import {cardCache} from '../../store/scoutCards/scoutCards.slice';
import type {QueueEntryOf} from '../../store/syncQueue/queueEntry';
import type {WorkspaceSyncContext} from '../syncContext';
import type {Acknowledgement} from './acknowledgement';
import {assertMembership, readForDiagnosis} from './denialDiagnosis';

type CardEntry = QueueEntryOf<'card'>;

const getConflictNotice = (
  sentCard: ScoutCard,
  serverCard: ScoutCard | null,
) => {
  if (!serverCard || serverCard.deleted) {
    return sentCard.deleted
      ? undefined
      : `A card for team ${sentCard.teamNumber} was deleted, so your change to it wasn't kept.`;
  }
  return isEqual(serverCard, sentCard)
    ? undefined
    : `A newer edit replaced your change to a card for team ${sentCard.teamNumber}.`;
};

/** `serverCard` is null when the card was deleted and its tombstone purged. */
const acceptServerCard = (
  sentCard: ScoutCard,
  serverCard: ScoutCard | null,
): Acknowledgement => ({
  cache: cardCache,
  cacheUpdate: serverCard
    ? cardCache.putRecords([serverCard])
    : cardCache.removeRecords([sentCard.id]),
  conflictNotice: getConflictNotice(sentCard, serverCard),
});

/** Rules give no reason for a denial, so it is derived from the server's state. */
const diagnoseDenial = async (
  context: WorkspaceSyncContext,
  {record: sentCard, existsOnServer}: CardEntry,
  denial: unknown,
) => {
  await assertMembership(context);
  const serverCard = await readForDiagnosis(
    context.services.scoutCards.getCard(sentCard.id),
  );
  const isSuperseded = serverCard
    ? serverCard.updatedAt >= sentCard.updatedAt
    : existsOnServer;
  if (!isSuperseded) {
    throw denial;
  }
  return acceptServerCard(sentCard, serverCard);
};

export const sendOwnCards = async (
  context: WorkspaceSyncContext,
  entries: CardEntry[],
): Promise<Acknowledgement> => {
  const writes = entries.map(({record, existsOnServer}) => ({
    card: record,
    existsOnServer,
  }));
  try {
    await applyTimeout(context.services.scoutCards.writeCards(writes));
  } catch (error) {
    const [entry] = entries;
    // The update of a purged card fails both the rules and its precondition.
    const isDenial =
      hasErrorCode(error, 'permission-denied') ||
      hasErrorCode(error, 'not-found');
    if (entry && entries.length === 1 && isDenial) {
      return diagnoseDenial(context, entry, error);
    }
    throw error;
  }
  return {
    cache: cardCache,
    cacheUpdate: cardCache.putRecords(writes.map(write => write.card)),
  };
};

export const sendCardAsAdmin = async (
  {services}: WorkspaceSyncContext,
  card: ScoutCard,
) => {
  try {
    return acceptServerCard(
      card,
      await applyTimeout(services.scoutCards.updateScoutCardAsAdmin(card)),
    );
  } catch (error) {
    if (hasFailureReason(error, 'recordDeleted')) {
      return acceptServerCard(card, null);
    }
    throw error;
  }
};
