import {normalizeCardValues} from '../../domain/cardValidation';
import type {CardDraft, ScoutCard} from '../../domain/scoutCard';
import {getNextUpdatedAt} from '../../domain/workspaceRecord';
import type {AppThunk} from '../appThunk';
import {selectQueueEntry} from '../syncQueue/syncQueue.selectors';
import {syncQueue} from '../syncQueue/syncQueue.slice';
import {enqueueRecord} from '../syncQueue/syncQueue.thunks';
import {selectCachedCard, selectDraft} from './scoutCards.selectors';
import {cardDrafts} from './scoutCards.slice';

const enqueueCard =
  (card: ScoutCard, {existsOnServer}: {existsOnServer: boolean}): AppThunk =>
  async (dispatch, getState) => {
    const state = getState();
    const cachedCard = selectCachedCard(state, card.id);
    const entry = selectQueueEntry(state, 'card', card.id);
    const updatedAt = getNextUpdatedAt(
      card,
      cachedCard,
      entry?.record,
      selectDraft(state, card.id),
    );
    await dispatch(
      enqueueRecord({
        kind: 'card',
        record: {...card, updatedAt},
        existsOnServer:
          existsOnServer || Boolean(cachedCard ?? entry?.existsOnServer),
      }),
    );
    // The draft is the only copy in storage until the entry is written.
    dispatch(cardDrafts.removeRecords([card.id]));
  };

/** Resolves once the card is stored as pending. The caller validates `values`. */
export const saveCard = ({existsOnServer, baseUpdatedAt, ...card}: CardDraft) =>
  enqueueCard(
    {...card, values: normalizeCardValues(card.values), deleted: false},
    {existsOnServer},
  );

/** Queues a tombstone, even for an unsynced card: its upload may have been stored. */
export const deleteCard = (card: ScoutCard) =>
  enqueueCard({...card, values: {}, deleted: true}, {existsOnServer: false});

/**
 * Records that the server has stored `cardIds`. Otherwise the retry of an upload
 * whose response was lost could recreate the card after its deletion and purge.
 */
export const markCardsAsUploaded =
  (cardIds: string[]): AppThunk<void> =>
  (dispatch, getState) => {
    const entries = cardIds.flatMap(
      cardId => selectQueueEntry(getState(), 'card', cardId) ?? [],
    );
    dispatch(
      syncQueue.putRecords(
        entries.map(entry => ({...entry, existsOnServer: true})),
      ),
    );
  };
