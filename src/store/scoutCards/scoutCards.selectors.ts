import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';

import type {ScoutCard} from '../../domain/scoutCard';
import type {RootState} from '../rootReducer';
import {selectScoutTeamId} from '../session/session.selectors';
import {overlayRecords} from '../syncQueue/overlayRecords';
import {
  createQueuedRecordsSelector,
  selectQueueEntry,
} from '../syncQueue/syncQueue.selectors';
import {cardCache, cardDrafts} from './scoutCards.slice';

export const NO_CARDS: ScoutCard[] = [];

export const selectCachedCard = (state: RootState, cardId: string) =>
  cardCache.findRecord(state.scoutCards, cardId);

/** Returns the queued copy, or else the cached one. It may be a tombstone. */
export const selectSavedCard = (state: RootState, cardId: string) =>
  selectQueueEntry(state, 'card', cardId)?.record ??
  selectCachedCard(state, cardId);

// `shallowEqual` converts each index to a string, which is six times slower without a JIT.
const haveSameItems = (first: ScoutCard[], second: ScoutCard[]) =>
  first.length === second.length &&
  first.every((card, index) => card === second[index]);

const groupsByFirstCard = new WeakMap<ScoutCard, ScoutCard[]>();

/** Returns the previous array with the same cards, if there is one. */
const reuseGroup = (group: ScoutCard[]) => {
  const [firstCard] = group;
  if (!firstCard) {
    return NO_CARDS;
  }
  const previousGroup = groupsByFirstCard.get(firstCard);
  if (previousGroup && haveSameItems(previousGroup, group)) {
    return previousGroup;
  }
  groupsByFirstCard.set(firstCard, group);
  return group;
};

/** The selector groups an event's cards by team, and reuses each unchanged array. */
const createTeamGroupsSelector = (
  selectCards: (state: RootState) => ScoutCard[],
) =>
  createSelector(
    [selectCards, (_state: RootState, eventKey: string) => eventKey],
    (cards, eventKey) => {
      const eventCards = cards.filter(card => card.eventKey === eventKey);
      return mapValues(
        groupBy(eventCards, card => card.teamNumber),
        reuseGroup,
      );
    },
  );

const mergeTeamCards = weakMapMemoize(
  (cachedCards: ScoutCard[], queuedCards: ScoutCard[]) =>
    overlayRecords(cachedCards, queuedCards).filter(card => !card.deleted),
);

/**
 * Returns the event's synced, pending and failed cards by team number, without
 * tombstones. A team's array keeps its identity until one of its cards changes.
 */
export const selectEventCardsByTeam = createSelector(
  [
    createTeamGroupsSelector(state => cardCache.listRecords(state.scoutCards)),
    createTeamGroupsSelector(createQueuedRecordsSelector('card')),
  ],
  (cachedGroups, queuedGroups) => {
    const cardsByTeam = new Map<number, ScoutCard[]>();
    for (const teamNumber of Object.keys({...cachedGroups, ...queuedGroups})) {
      const cards = mergeTeamCards(
        cachedGroups[teamNumber] ?? NO_CARDS,
        queuedGroups[teamNumber] ?? NO_CARDS,
      );
      if (cards.length > 0) {
        cardsByTeam.set(Number(teamNumber), cards);
      }
    }
    return cardsByTeam;
  },
);

/** Returns one team's cards at the event, newest first. */
export const selectTeamCards = createSelector(
  [
    (state: RootState, eventKey: string, teamNumber: number) =>
      selectEventCardsByTeam(state, eventKey).get(teamNumber) ?? NO_CARDS,
  ],
  cards => orderBy(cards, card => card.createdAt, 'desc'),
);

export const selectDraft = (state: RootState, cardId: string) =>
  cardDrafts.findRecord(state.cardDrafts, cardId);

/** Returns the current workspace's drafts, most recently changed first. */
export const selectDrafts = createSelector(
  [
    (state: RootState) => cardDrafts.listRecords(state.cardDrafts),
    selectScoutTeamId,
  ],
  (drafts, scoutTeamId) =>
    orderBy(
      drafts.filter(draft => draft.scoutTeamId === scoutTeamId),
      draft => draft.updatedAt,
      'desc',
    ),
);
