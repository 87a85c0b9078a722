import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {FieldDef, FieldTemplate} from '../../domain/fieldTemplate';
import {createRecordCollection} from '../recordCollection';

/** Holds only versions that the server has confirmed. They never change. */
export const templateCache = createRecordCollection<FieldTemplate>({
  name: 'fieldTemplates',
  partitionCount: 16,
  getId: template => template.id,
});

/** An admin's unpublished edits. */
interface TemplateDraft {
  scoutTeamId: string;
  fields: FieldDef[];
}

const initialState: {draft: TemplateDraft | null} = {draft: null};

export const templateDraftSlice = createSlice({
  name: 'templateDraft',
  initialState,
  reducers: {
    setTemplateDraft: (
      state,
      {payload}: PayloadAction<TemplateDraft | null>,
    ) => {
      state.draft = payload;
    },
  },
});

export const {setTemplateDraft} = templateDraftSlice.actions;
