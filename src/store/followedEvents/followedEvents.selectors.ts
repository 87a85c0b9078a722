import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '../rootReducer';
import {overlayRecords} from '../syncQueue/overlayRecords';
import {createQueuedRecordsSelector} from '../syncQueue/syncQueue.selectors';
import {followCache} from './followedEvents.slice';

export const selectFollowedEventKeys = createSelector(
  [
    (state: RootState) => followCache.listRecords(state.followedEvents),
    createQueuedRecordsSelector('follow'),
  ],
  (cachedFollows, queuedFollows): ReadonlySet<string> =>
    new Set(
      overlayRecords(cachedFollows, queuedFollows)
        .filter(follow => follow.followed)
        .map(follow => follow.eventKey),
    ),
);
