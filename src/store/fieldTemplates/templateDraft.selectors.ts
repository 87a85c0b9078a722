import {createSelector} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import {getActiveFields} from '../../domain/fieldTemplate';
import {applyTemplateDraft} from '../../domain/templateDraft';
import {mergeTemplateFields} from '../../domain/templateMerge';
import type {RootState} from '../rootReducer';
import {selectScoutTeamId} from '../session/session.selectors';
import {selectQueueEntry} from '../syncQueue/syncQueue.selectors';
import {selectSyncPhase} from '../syncStatus/syncStatus.selectors';
import {selectLatestTemplate} from './fieldTemplates.selectors';

/** Returns the current workspace's pending or failed publish. */
export const selectTemplateEntry = (state: RootState) => {
  const scoutTeamId = selectScoutTeamId(state);
  return scoutTeamId
    ? selectQueueEntry(state, 'template', scoutTeamId)
    : undefined;
};

export const selectWorkspaceTemplateDraft = (
  state: RootState,
  scoutTeamId: string,
) => state.templateDraft.drafts[scoutTeamId] ?? null;

/** Returns the current workspace's draft. */
export const selectTemplateDraft = (state: RootState) => {
  const scoutTeamId = selectScoutTeamId(state);
  return scoutTeamId ? selectWorkspaceTemplateDraft(state, scoutTeamId) : null;
};

/** Returns the fields that are published once the queue is empty. */
export const selectBaseFields = createSelector(
  [
    (state: RootState) => selectLatestTemplate(state)?.fields,
    (state: RootState) => selectTemplateEntry(state)?.record.fields,
  ],
  (publishedFields, queuedFields) =>
    mergeTemplateFields(publishedFields ?? [], queuedFields ?? []),
);

/** Returns the fields that Publish submits, sorted by `order`. */
export const selectDraftFields = createSelector(
  [selectBaseFields, selectTemplateDraft],
  (baseFields, draft) =>
    draft ? applyTemplateDraft(baseFields, draft) : baseFields,
);

export const selectActiveDraftFields = createSelector(
  [selectDraftFields],
  getActiveFields,
);

export const selectHasTemplateChanges = createSelector(
  [selectBaseFields, selectDraftFields],
  (baseFields, draftFields) => !isEqual(baseFields, draftFields),
);

/**
 * A submitted field keeps its type and is never deleted. A queued field counts,
 * because a request that timed out may have published it.
 */
export const selectIsFieldSubmitted = (state: RootState, fieldId: string) =>
  selectBaseFields(state).some(field => field.id === fieldId);

/** `waiting` is a pending publish that cannot reach the server. */
export const selectPublishPhase = (state: RootState) => {
  const entry = selectTemplateEntry(state);
  if (!entry) {
    return 'idle';
  }
  if (entry.syncState === 'failed') {
    return 'failed';
  }
  const syncPhase = selectSyncPhase(state);
  return syncPhase === 'offline' || syncPhase === 'unreachable'
    ? 'waiting'
    : 'uploading';
};
