import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {FieldTemplate} from '../../domain/fieldTemplate';
import type {TemplateDraft} from '../../domain/templateDraft';
import {createRecordCollection} from '../recordCollection';

/** Holds only versions that the server has confirmed. They never change. */
export const templateCache = createRecordCollection<FieldTemplate>({
  name: 'fieldTemplates',
  partitionCount: 16,
  getId: template => template.id,
});

interface TemplateDraftState {
  /** By workspace id: a removed admin keeps the draft of their former workspace. */
  drafts: Record<string, TemplateDraft>;
}

const initialState: TemplateDraftState = {drafts: {}};

export const templateDraftSlice = createSlice({
  name: 'templateDraft',
  initialState,
  reducers: {
    setTemplateDraft: (
      state,
      {
        payload: {scoutTeamId, draft},
      }: PayloadAction<{scoutTeamId: string; draft: TemplateDraft | null}>,
    ) => {
      if (draft) {
        state.drafts[scoutTeamId] = draft;
      } else {
        delete state.drafts[scoutTeamId];
      }
    },
  },
});

export const {setTemplateDraft} = templateDraftSlice.actions;
