import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';

import type {CompiledRow} from '../../domain/compiledSort';
import {compileTeamStats, getCompiledFields} from '../../domain/compiledStats';
import type {DirectoryTeam} from '../../domain/directory';
import type {FieldTemplate} from '../../domain/fieldTemplate';
import type {ScoutCard} from '../../domain/scoutCard';
import {selectEventTeams} from '../directory/eventTeams.selectors';
import {selectTemplates} from '../fieldTemplates/fieldTemplates.selectors';
import type {RootState} from '../rootReducer';
import {
  NO_CARDS,
  selectEventCardsByTeam,
} from '../scoutCards/scoutCards.selectors';
import {cardCache} from '../scoutCards/scoutCards.slice';
import {selectScoutTeamId} from '../session/session.selectors';
import {selectQueueEntries} from '../syncQueue/syncQueue.selectors';
import {selectMemberships} from '../workspace/workspace.selectors';

export const selectCompiledFields = createSelector(
  [selectTemplates],
  getCompiledFields,
);

const compileRow = weakMapMemoize(
  (
    team: DirectoryTeam,
    cards: ScoutCard[],
    templates: FieldTemplate[],
  ): CompiledRow => ({team, ...compileTeamStats(cards, templates)}),
);

/** A row keeps its identity until its team, its cards or the templates change. */
export const selectCompiledRows = createSelector(
  [selectEventTeams, selectEventCardsByTeam, selectTemplates],
  (teams, cardsByTeam, templates) =>
    teams.map(team =>
      compileRow(team, cardsByTeam.get(team.number) ?? NO_CARDS, templates),
    ),
);

export const selectCardsCsvInput = createSelector(
  [
    selectEventCardsByTeam,
    selectTemplates,
    selectEventTeams,
    selectMemberships,
  ],
  (cardsByTeam, templates, teams, memberships) => ({
    cards: [...cardsByTeam.values()].flat(),
    templates,
    teams,
    memberships,
  }),
);

/** Counts the event's cards that the server lacks, and the queued edits and deletions of those it has. */
export const selectUnsyncedCardCounts = createSelector(
  [
    selectQueueEntries,
    selectScoutTeamId,
    (_state: RootState, eventKey: string) => eventKey,
  ],
  (entries, scoutTeamId, eventKey) => {
    const cardEntries = entries
      .filter(entry => entry.kind === 'card')
      .filter(
        ({record}) =>
          record.scoutTeamId === scoutTeamId && record.eventKey === eventKey,
      );
    return {
      newCount: cardEntries.filter(
        entry => !entry.existsOnServer && !entry.record.deleted,
      ).length,
      changedCount: cardEntries.filter(entry => entry.existsOnServer).length,
    };
  },
);

/** Until the first download ends, an empty cache does not mean that no cards exist. */
export const selectHasDownloadedCards = (state: RootState) =>
  state.syncCursors.changeCursors[cardCache.name]?.scoutTeamId ===
  selectScoutTeamId(state);
