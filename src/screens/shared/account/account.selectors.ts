import type {RootState} from '../../../store/rootReducer';
import {selectUnsyncedCounts} from '../../../store/session/unsyncedRecords.selectors';
import {
  selectIsAdmin,
  selectMemberships,
} from '../../../store/workspace/workspace.selectors';
import {formatCount} from '../../../utils/text';

export const selectIsLastAdmin = (state: RootState) =>
  selectIsAdmin(state) &&
  selectMemberships(state).filter(({role}) => role === 'admin').length === 1;

// A scout who has just joined knows only their own membership, but is never alone.
export const selectIsOnlyMember = (state: RootState) =>
  selectIsAdmin(state) && selectMemberships(state).length === 1;

/** For example "1 draft, 2 pending records". Empty when everything is synced. */
export const selectUnsyncedSummary = (state: RootState) => {
  const {draftCount, pendingCount, failedCount} = selectUnsyncedCounts(state);
  return [
    {count: draftCount, noun: 'draft'},
    {count: pendingCount, noun: 'pending record'},
    {count: failedCount, noun: 'failed record'},
  ]
    .filter(({count}) => count > 0)
    .map(({count, noun}) => formatCount(count, noun))
    .join(', ');
};
