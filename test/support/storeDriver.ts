import {randomUUID} from 'node:crypto';

import sortBy from 'lodash/sortBy';

import type {CardDraft, CardValues} from '../../src/domain/scoutCard';
import type {AppRuntime} from '../../src/store/openStore';
import {selectTeamPhotos} from '../../src/store/photos/photos.selectors';
import {savePhoto} from '../../src/store/photos/photos.thunks';
import {
  selectRobotProfile,
  selectRobotProfileId,
} from '../../src/store/robotProfiles/robotProfiles.selectors';
import {saveRobotProfile} from '../../src/store/robotProfiles/robotProfiles.thunks';
import type {RootState} from '../../src/store/rootReducer';
import {prepareDraft} from '../../src/store/scoutCards/cardDrafts.thunks';
import {
  selectEventCardsByTeam,
  selectSavedCard,
} from '../../src/store/scoutCards/scoutCards.selectors';
import {
  deleteCard,
  saveCard,
} from '../../src/store/scoutCards/scoutCards.thunks';
import {selectQueueEntries} from '../../src/store/syncQueue/syncQueue.selectors';
import {retryAllEntries} from '../../src/store/syncQueue/syncQueue.thunks';
import {EVENT_KEY, SEASON, TEAM_NUMBER} from '../fakes/records';

export const IMAGE_BASE64 = 'cm9ib3Q=';

const DEFAULT_TARGET = {
  eventKey: EVENT_KEY,
  season: SEASON,
  teamNumber: TEAM_NUMBER,
};

/** Dispatches what the screens dispatch, for one team at one event. Uses no Jest global. */
export const createStoreDriver = (
  {store, services}: AppRuntime,
  {eventKey, season, teamNumber} = DEFAULT_TARGET,
) => {
  const {dispatch} = store;

  const select = <Args extends unknown[], Result>(
    selector: (state: RootState, ...args: Args) => Result,
    ...args: Args
  ) => selector(store.getState(), ...args);

  /** Returns the editor's state after the user has entered `values`. */
  const openDraft = (values: CardValues, cardId?: string): CardDraft => {
    const draft = dispatch(prepareDraft({eventKey, teamNumber, cardId}));
    if (!draft) {
      throw new Error(`prepareDraft returned null for cardId ${cardId}`);
    }
    return {...draft, values};
  };

  const getRobotProfile = () =>
    select(
      selectRobotProfile,
      select(selectRobotProfileId, season, teamNumber),
    );

  return {
    dispatch,
    select,
    openDraft,
    getRobotProfile,
    /** Returns the event's visible cards, sorted by id. */
    getCards: () =>
      sortBy(
        [...select(selectEventCardsByTeam, eventKey).values()].flat(),
        'id',
      ),
    getPhotos: () => select(selectTeamPhotos, season, teamNumber),
    getQueue: () => select(selectQueueEntries),
    retryAll: () => dispatch(retryAllEntries()),

    /** Resolves with the new card's id. */
    addCard: async (values: CardValues = {points: 1}) => {
      const draft = openDraft(values);
      await dispatch(saveCard(draft));
      return draft.id;
    },
    editCard: (cardId: string, values: CardValues) =>
      dispatch(saveCard(openDraft(values, cardId))),
    deleteCard: (cardId: string) => {
      const card = select(selectSavedCard, cardId);
      if (!card) {
        throw new Error(`Card ${cardId} is neither queued nor cached`);
      }
      return dispatch(deleteCard(card));
    },

    /** Resolves with the new photo's id. */
    addPhoto: async (base64 = IMAGE_BASE64) => {
      const id = randomUUID();
      await services.photoFiles.writeBase64(id, base64);
      await dispatch(
        savePhoto({
          id,
          eventKey,
          season,
          teamNumber,
          tag: 'robot',
          caption: '',
          width: 1600,
          height: 1200,
        }),
      );
      return id;
    },
    saveRobotNotes: (notes: string) =>
      dispatch(
        saveRobotProfile(
          {season, teamNumber, drivetrain: '', notes},
          getRobotProfile(),
        ),
      ),
  };
};
