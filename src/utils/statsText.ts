import sortBy from 'lodash/sortBy';

import type {CompiledRow, NumberStatistic} from '../domain/compiledSort';
import type {FieldStats, NumberStats} from '../domain/compiledStats';
import type {FieldDef} from '../domain/fieldTemplate';
import {formatCount, formatTeamTitle} from './text';

export const NO_FIGURE = '—';

export const hasAnswers = (stats: FieldStats) => {
  if ('mean' in stats) {
    return stats.answerCount > 0;
  }
  return 'percentYes' in stats
    ? stats.percentYes !== null
    : stats.mostCommonOptions.length > 0;
};

/** The mean is already rounded, so `toFixed` only pads it. */
export const formatStatistic = (
  stats: NumberStats,
  statistic: NumberStatistic,
) => stats[statistic]?.toFixed(statistic === 'mean' ? 1 : 0) ?? NO_FIGURE;

export const formatOptions = (options: string[]) => options.join(', ');

const describeStats = (stats: FieldStats | undefined, cardCount: number) => {
  if (!stats || !hasAnswers(stats)) {
    return 'no answers';
  }
  if ('mean' in stats) {
    const figures = `mean ${formatStatistic(stats, 'mean')}, max ${formatStatistic(stats, 'max')}`;
    return stats.answerCount === cardCount
      ? figures
      : `${figures}, ${formatCount(stats.answerCount, 'answer')}`;
  }
  if ('percentYes' in stats) {
    return `${stats.percentYes}% yes`;
  }
  const options = formatOptions(stats.mostCommonOptions);
  return stats.mostCommonOptions.length > 1 ? `tie of ${options}` : options;
};

/** Returns a row's text for screen readers: the team, the sorted field, and then the others. */
export const describeRow = (
  {team, cardCount, fieldStats}: CompiledRow,
  fields: FieldDef[],
  sortedColumnId: string,
) => {
  const summary = `${formatTeamTitle(team)}, ${formatCount(cardCount, 'card')}`;
  if (cardCount === 0) {
    return summary;
  }
  const descriptions = sortBy(fields, ({id}) => id !== sortedColumnId).map(
    ({id, label}) => `${label}: ${describeStats(fieldStats[id], cardCount)}`,
  );
  return [summary, ...descriptions].join('. ');
};
