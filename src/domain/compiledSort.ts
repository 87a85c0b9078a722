import orderBy from 'lodash/orderBy';

import {isNumberType, type TeamStats} from './compiledStats';
import type {DirectoryTeam} from './directory';
import {type FieldDef, isChoiceType} from './fieldTemplate';

export interface CompiledRow extends TeamStats {
  team: DirectoryTeam;
}

export type NumberStatistic = 'mean' | 'max';

export interface TableSort {
  /** `TEAM_COLUMN_ID`, `CARD_COUNT_COLUMN_ID` or a field id. */
  columnId: string;
  direction: 'asc' | 'desc';
  /** The sort key of a counter or rating column. The default is the mean. */
  statistic?: NumberStatistic;
}

// A field id cannot contain a slash.
export const TEAM_COLUMN_ID = '/team';
export const CARD_COUNT_COLUMN_ID = '/cardCount';

/**
 * Returns `selectedSort` while its column exists. The default is the first
 * counter or rating's mean, highest first, or else the team number.
 */
export const resolveSort = (
  selectedSort: TableSort | null,
  fields: FieldDef[],
): TableSort => {
  const columnIds = [
    TEAM_COLUMN_ID,
    CARD_COUNT_COLUMN_ID,
    ...fields.map(field => field.id),
  ];
  if (selectedSort && columnIds.includes(selectedSort.columnId)) {
    return selectedSort;
  }
  const numberField = fields.find(field => isNumberType(field.type));
  return numberField
    ? {columnId: numberField.id, direction: 'desc', statistic: 'mean'}
    : {columnId: TEAM_COLUMN_ID, direction: 'asc'};
};

/** Reverses `sort` on its own column. Another column starts with its highest figure, first option or lowest team number. */
export const toggleSort = (
  sort: TableSort,
  {id, field}: {id: string; field?: FieldDef},
): TableSort => {
  const isAscending =
    id === sort.columnId
      ? sort.direction === 'desc'
      : id === TEAM_COLUMN_ID || (field && isChoiceType(field.type));
  return {columnId: id, direction: isAscending ? 'asc' : 'desc'};
};

/** The key follows option order, so that a scale such as Never to Often sorts by meaning. */
const getOptionsSortKey = (options: string[], fieldOptions: string[]) =>
  options
    .map(option =>
      fieldOptions.includes(option)
        ? fieldOptions.indexOf(option)
        : fieldOptions.length,
    )
    .map(index => String(index).padStart(2, '0'))
    .join();

/** Returns null for a cell without a figure. */
const getSortKey = (
  row: CompiledRow,
  {columnId, statistic = 'mean'}: TableSort,
  fieldOptions: string[],
) => {
  if (columnId === TEAM_COLUMN_ID) {
    return row.team.number;
  }
  if (columnId === CARD_COUNT_COLUMN_ID) {
    return row.cardCount || null;
  }
  const stats = row.fieldStats[columnId];
  if (!stats) {
    return null;
  }
  if ('mostCommonOptions' in stats) {
    return getOptionsSortKey(stats.mostCommonOptions, fieldOptions) || null;
  }
  return 'mean' in stats ? stats[statistic] : stats.percentYes;
};

/** In both directions, rows without a figure come last and ties go by team number. */
export const sortRows = (
  rows: CompiledRow[],
  sort: TableSort,
  fields: FieldDef[],
) => {
  const fieldOptions =
    fields.find(field => field.id === sort.columnId)?.options ?? [];
  const getKey = (row: CompiledRow) => getSortKey(row, sort, fieldOptions);
  return orderBy(
    rows,
    [row => getKey(row) === null, getKey, row => row.team.number],
    ['asc', sort.direction, 'asc'],
  );
};
