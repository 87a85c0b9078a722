import isEqual from 'lodash/isEqual';
import {v4 as generateUuid} from 'uuid';

import type {FieldDef} from '../../domain/fieldTemplate';
import {templateSubmissionSchema} from '../../domain/fieldTemplateSchema';
import {mergeTemplateFields} from '../../domain/templateMerge';
import {getNextUpdatedAt} from '../../domain/workspaceRecord';
import type {AppThunk} from '../appThunk';
import {requireMemberIds} from '../session/session.selectors';
import {enqueueRecord} from '../syncQueue/syncQueue.thunks';
import {setTemplateDraft, templateDraftSlice} from './fieldTemplates.slice';
import {
  selectBaseFields,
  selectDraftFields,
  selectHasTemplateChanges,
  selectTemplateDraft,
  selectTemplateEntry,
} from './templateDraft.selectors';

/** Resolves once the edit is stored. Otherwise rejects, with the draft as it was. */
export const editTemplateDraft =
  (applyEdit: (fields: FieldDef[]) => FieldDef[]): AppThunk =>
  async (dispatch, getState, {persistence}) => {
    const state = getState();
    const {scoutTeamId} = requireMemberIds(state);
    const baseFields = selectBaseFields(state);
    const fields = mergeTemplateFields(
      baseFields,
      applyEdit(selectDraftFields(state)),
    );
    const draft = isEqual(fields, baseFields) ? null : {scoutTeamId, fields};

    dispatch(setTemplateDraft(draft));
    try {
      await persistence.confirmWrites(templateDraftSlice);
    } catch (error) {
      if (selectTemplateDraft(getState()) === draft) {
        dispatch(setTemplateDraft(selectTemplateDraft(state)));
      }
      throw error;
    }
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
      dispatch(setTemplateDraft(null));
    }
    return record.id;
  };
