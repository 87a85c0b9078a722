import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import {shallowEqual} from 'react-redux';

import {selectEventPhotoCounts} from '../photos/photos.selectors';
import {selectEventCardsByTeam} from '../scoutCards/scoutCards.selectors';
import {
  getUnlistedTeam,
  selectCachedTeamsByNumber,
  selectEvent,
} from './directory.selectors';

/** Returns the attending teams, and any team with a card or photo there, by number. */
export const selectEventTeams = createSelector(
  [
    selectEvent,
    selectEventCardsByTeam,
    selectEventPhotoCounts,
    selectCachedTeamsByNumber,
  ],
  (event, cardsByTeam, photoCounts, cachedTeams) =>
    sortBy(
      union(
        event?.teamNumbers,
        [...cardsByTeam.keys()],
        [...photoCounts.keys()],
      ),
    ).map(
      teamNumber => cachedTeams.get(teamNumber) ?? getUnlistedTeam(teamNumber),
    ),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);
