import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import type {RootState} from '../rootReducer';
import {selectScoutTeamId} from '../session/session.selectors';
import {templateCache} from './fieldTemplates.slice';

/** Returns the current workspace's templates, oldest version first. */
export const selectTemplates = createSelector(
  [
    (state: RootState) => templateCache.listRecords(state.fieldTemplates),
    selectScoutTeamId,
  ],
  (templates, scoutTeamId) =>
    sortBy(
      templates.filter(template => template.scoutTeamId === scoutTeamId),
      template => template.version,
    ),
);

export const selectLatestTemplate = (state: RootState) =>
  selectTemplates(state).at(-1);

export const selectTemplate = (state: RootState, templateId: string) =>
  templateCache.findRecord(state.fieldTemplates, templateId);
