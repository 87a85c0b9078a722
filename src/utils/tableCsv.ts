import type {CompiledRow} from '../domain/compiledSort';
import {type FieldStats, isNumberType} from '../domain/compiledStats';
import type {FieldDef} from '../domain/fieldTemplate';
import {createOptionsCell, type CsvCell, serializeCsv} from './csv';

const createFieldHeaders = ({label, type}: FieldDef) => {
  if (isNumberType(type)) {
    return [`${label} (mean)`, `${label} (max)`, `${label} (answers)`];
  }
  return [type === 'boolean' ? `${label} (% yes)` : `${label} (most common)`];
};

const createStatsCells = (stats: FieldStats | undefined): CsvCell[] => {
  if (!stats) {
    throw new Error('rows must hold statistics for every entry of fields');
  }
  if ('mean' in stats) {
    return [stats.mean, stats.max, stats.answerCount];
  }
  return 'percentYes' in stats
    ? [stats.percentYes]
    : [createOptionsCell(stats.mostCommonOptions)];
};

/** Returns one line per team, in the order of `rows`. */
export const createTableCsv = (rows: CompiledRow[], fields: FieldDef[]) =>
  serializeCsv([
    ['Team', 'Team name', 'Cards', ...fields.flatMap(createFieldHeaders)],
    ...rows.map(({team, cardCount, fieldStats}) => [
      team.number,
      team.name,
      cardCount,
      ...fields.flatMap(field => createStatsCells(fieldStats[field.id])),
    ]),
  ]);
