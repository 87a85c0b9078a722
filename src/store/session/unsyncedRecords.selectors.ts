import {createSelector} from '@reduxjs/toolkit';

import {formatCount} from '../../utils/text';
import {selectHasTemplateChanges} from '../fieldTemplates/templateDraft.selectors';
import type {RootState} from '../rootReducer';
import {cardDrafts} from '../scoutCards/scoutCards.slice';
import {
  selectFailedEntries,
  selectPendingEntries,
} from '../syncQueue/syncQueue.selectors';
import {selectIsAdmin} from '../workspace/workspace.selectors';
import {selectScoutTeamId} from './session.selectors';

const selectAllCardDrafts = (state: RootState) =>
  cardDrafts.listRecords(state.cardDrafts);

/** Omits the current workspace's draft once all of its edits are published. */
const selectAllTemplateDrafts = createSelector(
  [
    (state: RootState) => state.templateDraft.drafts,
    selectScoutTeamId,
    selectHasTemplateChanges,
  ],
  (drafts, scoutTeamId, hasChanges) =>
    Object.values(drafts).filter(
      draft => draft.scoutTeamId !== scoutTeamId || hasChanges,
    ),
);

/** Returns the drafts that no editor can open, after a removal or a demotion. */
export const selectReadOnlyDrafts = createSelector(
  [
    selectAllCardDrafts,
    selectAllTemplateDrafts,
    selectScoutTeamId,
    selectIsAdmin,
  ],
  (allCardDrafts, allTemplateDrafts, scoutTeamId, isAdmin) => ({
    cards: allCardDrafts.filter(draft => draft.scoutTeamId !== scoutTeamId),
    templates: allTemplateDrafts.filter(
      draft => draft.scoutTeamId !== scoutTeamId || !isAdmin,
    ),
  }),
);

/**
 * Counts what exists only on this device, and so what a wipe destroys. Without
 * `scoutTeamId`, counts the records of every workspace.
 */
export const selectUnsyncedCounts = createSelector(
  [
    selectAllCardDrafts,
    selectAllTemplateDrafts,
    selectPendingEntries,
    selectFailedEntries,
    (_state: RootState, scoutTeamId?: string) => scoutTeamId,
  ],
  (
    allCardDrafts,
    allTemplateDrafts,
    pendingEntries,
    failedEntries,
    scoutTeamId,
  ) => {
    const countRecords = (records: {scoutTeamId: string}[]) =>
      records.filter(
        record => !scoutTeamId || record.scoutTeamId === scoutTeamId,
      ).length;
    const draftCount = countRecords([...allCardDrafts, ...allTemplateDrafts]);
    const pendingCount = countRecords(pendingEntries.map(({record}) => record));
    const failedCount = countRecords(failedEntries.map(({record}) => record));
    const totalCount = draftCount + pendingCount + failedCount;
    return {draftCount, pendingCount, failedCount, totalCount};
  },
);

/** For example "1 draft, 2 pending records". Empty when everything is synced. */
export const selectUnsyncedSummary = (
  state: RootState,
  scoutTeamId?: string,
) => {
  const {draftCount, pendingCount, failedCount} = selectUnsyncedCounts(
    state,
    scoutTeamId,
  );
  return [
    {count: draftCount, noun: 'draft'},
    {count: pendingCount, noun: 'pending record'},
    {count: failedCount, noun: 'failed record'},
  ]
    .filter(({count}) => count > 0)
    .map(({count, noun}) => formatCount(count, noun))
    .join(', ');
};
