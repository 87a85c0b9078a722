import isEqual from 'lodash/isEqual';
import {v4 as generateUuid} from 'uuid';

import {normalizeCardValues} from '../../domain/cardValidation';
import type {CardDraft} from '../../domain/scoutCard';
import {getNextUpdatedAt} from '../../domain/workspaceRecord';
import type {AppThunk} from '../appThunk';
import {selectLatestTemplate} from '../fieldTemplates/fieldTemplates.selectors';
import type {RootState} from '../rootReducer';
import {requireMemberIds, selectDataOwner} from '../session/session.selectors';
import {selectQueueEntry} from '../syncQueue/syncQueue.selectors';
import {syncQueue} from '../syncQueue/syncQueue.slice';
import {
  selectCachedCard,
  selectDraft,
  selectSavedCard,
} from './scoutCards.selectors';
import {cardDrafts} from './scoutCards.slice';
import {saveCard} from './scoutCards.thunks';

interface DraftTarget {
  eventKey: string;
  teamNumber: number;
  cardId?: string;
}

const copySavedCard = (state: RootState, cardId: string): CardDraft | null => {
  const savedCard = selectSavedCard(state, cardId);
  if (!savedCard) {
    return null;
  }
  const {deleted, ...card} = savedCard;
  return {
    ...card,
    existsOnServer: Boolean(selectCachedCard(state, cardId)),
    baseUpdatedAt: card.updatedAt,
  };
};

const hasChanges = (state: RootState, draft: CardDraft) =>
  !isEqual(
    normalizeCardValues(draft.values),
    selectSavedCard(state, draft.id)?.values ?? {},
  );

/**
 * Returns what the editor starts from: the stored draft of `cardId`, a copy of
 * that card, or a blank card. Stores nothing. Returns null when `cardId` is
 * unknown, or when a blank card has no published template.
 */
export const prepareDraft =
  ({eventKey, teamNumber, cardId}: DraftTarget): AppThunk<CardDraft | null> =>
  (_dispatch, getState) => {
    const state = getState();
    if (cardId) {
      return selectDraft(state, cardId) ?? copySavedCard(state, cardId);
    }
    const template = selectLatestTemplate(state);
    if (!template) {
      return null;
    }
    const {userId, scoutTeamId} = requireMemberIds(state);
    const createdAt = Date.now();
    return {
      id: generateUuid(),
      scoutTeamId,
      eventKey,
      teamNumber,
      templateId: template.id,
      templateVersion: template.version,
      values: {},
      authorId: userId,
      createdAt,
      updatedAt: createdAt,
      existsOnServer: false,
      baseUpdatedAt: null,
    };
  };

export const discardDraft =
  (cardId: string): AppThunk =>
  async (dispatch, _getState, {persistence}) => {
    dispatch(cardDrafts.removeRecords([cardId]));
    await persistence.confirmWrites(cardDrafts);
  };

const discardUnchangedDraft =
  (draft: CardDraft): AppThunk =>
  async (dispatch, getState, {persistence}) => {
    const storedDraft = selectDraft(getState(), draft.id);
    if (!storedDraft) {
      return;
    }
    // `draft` may equal a card that Save is still writing. Until that write
    // succeeds, `storedDraft` is the only copy in storage.
    await persistence.confirmWrites(syncQueue);
    const state = getState();
    if (
      selectDraft(state, draft.id) === storedDraft &&
      !hasChanges(state, draft)
    ) {
      await dispatch(discardDraft(draft.id));
    }
  };

/** Resolves once stored. A draft that holds no change is removed instead. */
export const saveDraft =
  (draft: CardDraft): AppThunk =>
  async (dispatch, getState, {persistence}) => {
    const state = getState();
    // An editor that unmounts after a wipe must not write to the empty storage.
    if (!selectDataOwner(state)) {
      return;
    }
    if (!hasChanges(state, draft)) {
      return dispatch(discardUnchangedDraft(draft));
    }
    const updatedAt = getNextUpdatedAt(
      selectDraft(state, draft.id),
      selectSavedCard(state, draft.id),
    );
    dispatch(cardDrafts.putRecords([{...draft, updatedAt}]));
    await persistence.confirmWrites(cardDrafts);
  };

/**
 * Saves `draft` as a card. An edit without changes is dropped instead: its new
 * `updatedAt` would revert an edit that this device has not received yet.
 */
export const submitDraft =
  (draft: CardDraft): AppThunk =>
  (dispatch, getState) => {
    const isUnchangedEdit =
      draft.baseUpdatedAt ===
        selectSavedCard(getState(), draft.id)?.updatedAt &&
      !hasChanges(getState(), draft);
    return dispatch(isUnchangedEdit ? discardDraft(draft.id) : saveCard(draft));
  };

/** Removes each draft that Save had replaced when the process ended. */
export const removeObsoleteDrafts =
  (): AppThunk<void> => (dispatch, getState) => {
    const state = getState();
    const isObsolete = (draft: CardDraft) => {
      const queuedCard = selectQueueEntry(state, 'card', draft.id)?.record;
      return queuedCard
        ? draft.updatedAt <= queuedCard.updatedAt
        : !hasChanges(state, draft);
    };
    const obsoleteDrafts = cardDrafts
      .listRecords(state.cardDrafts)
      .filter(isObsolete);
    dispatch(cardDrafts.removeRecords(obsoleteDrafts.map(draft => draft.id)));
  };
