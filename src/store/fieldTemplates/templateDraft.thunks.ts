import {v4 as generateUuid} from 'uuid';

import type {FieldDef} from '../../domain/fieldTemplate';
import {templateSubmissionSchema} from '../../domain/fieldTemplateSchema';
import {
  createTemplateDraft,
  type TemplateDraft,
} from '../../domain/templateDraft';
import {getNextUpdatedAt} from '../../domain/workspaceRecord';
import type {AppThunk} from '../appThunk';
import {requireMemberIds} from '../session/session.selectors';
import {enqueueRecord} from '../syncQueue/syncQueue.thunks';
import {setTemplateDraft, templateDraftSlice} from './fieldTemplates.slice';
import {
  selectBaseFields,
  selectDraftFields,
  selectHasTemplateChanges,
  selectTemplateEntry,
  selectWorkspaceTemplateDraft,
} from './templateDraft.selectors';

/**
 * Resolves once `draft` is stored; null removes the workspace's draft.
 * Otherwise rejects, with the draft as it was.
 */
export const storeTemplateDraft =
  (scoutTeamId: string, draft: TemplateDraft | null): AppThunk =>
  async (dispatch, getState, {persistence}) => {
    const previousDraft = selectWorkspaceTemplateDraft(getState(), scoutTeamId);
    dispatch(setTemplateDraft({scoutTeamId, draft}));
    try {
      await persistence.confirmWrites(templateDraftSlice);
    } catch (error) {
      if (selectWorkspaceTemplateDraft(getState(), scoutTeamId) === draft) {
        dispatch(setTemplateDraft({scoutTeamId, draft: previousDraft}));
      }
      throw error;
    }
  };

export const editTemplateDraft =
  (applyEdit: (fields: FieldDef[]) => FieldDef[]): AppThunk =>
  async (dispatch, getState) => {
    const state = getState();
    const {scoutTeamId} = requireMemberIds(state);
    const draft = createTemplateDraft(
      scoutTeamId,
      selectBaseFields(state),
      applyEdit(selectDraftFields(state)),
    );
    await dispatch(storeTemplateDraft(scoutTeamId, draft));
  };

export const discardTemplateDraft = (): AppThunk => (dispatch, getState) =>
  dispatch(editTemplateDraft(() => selectBaseFields(getState())));

/**
 * Resolves with the next template's id once its submission is stored in the
 * queue. Rejects with a `ValidationError` when the fields are invalid.
 */
export const publishTemplateDraft =
  (): AppThunk<Promise<string>> => async (dispatch, getState) => {
    const state = getState();
    const record = templateSubmissionSchema.validateSync({
      id: generateUuid(),
      scoutTeamId: requireMemberIds(state).scoutTeamId,
      fields: selectDraftFields(state),
      updatedAt: getNextUpdatedAt(selectTemplateEntry(state)?.record),
    });
    await dispatch(enqueueRecord({kind: 'template', record}));
    // An edit that was made during the write stays in the draft.
    if (!selectHasTemplateChanges(getState())) {
      dispatch(
        setTemplateDraft({scoutTeamId: record.scoutTeamId, draft: null}),
      );
    }
    return record.id;
  };
