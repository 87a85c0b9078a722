import {createSelector} from '@reduxjs/toolkit';

import {selectHasTemplateChanges} from '../fieldTemplates/templateDraft.selectors';
import type {RootState} from '../rootReducer';
import {cardDrafts} from '../scoutCards/scoutCards.slice';
import {
  selectFailedEntries,
  selectPendingEntries,
} from '../syncQueue/syncQueue.selectors';

const selectDraftCount = (state: RootState) =>
  cardDrafts.listRecords(state.cardDrafts).length +
  (selectHasTemplateChanges(state) ? 1 : 0);

/** Counts what exists only on this device, and so what a wipe destroys. */
export const selectUnsyncedCounts = createSelector(
  [selectDraftCount, selectPendingEntries, selectFailedEntries],
  (draftCount, pendingEntries, failedEntries) => ({
    draftCount,
    pendingCount: pendingEntries.length,
    failedCount: failedEntries.length,
    totalCount: draftCount + pendingEntries.length + failedEntries.length,
  }),
);
