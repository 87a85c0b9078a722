import {StyleSheet} from 'react-native';

import type {NumberStatistic} from '../../domain/compiledSort';
import type {NumberStats} from '../../domain/compiledStats';
import {typography} from '../../theme/fonts';
import {formatStatistic} from '../../utils/statsText';
import {TableText} from './TableText';

const EN_SPACE = '\u2002';

interface Props {
  stats: NumberStats;
  cardCount: number;
  emphasizedStatistic?: NumberStatistic;
}

export const NumberFigure = ({
  stats,
  cardCount,
  emphasizedStatistic = 'mean',
}: Props) => {
  const otherStatistic = emphasizedStatistic === 'mean' ? 'max' : 'mean';
  return (
    <>
      <TableText variant="label">
        {stats.answerCount !== cardCount && (
          <TableText
            variant="caption"
            style={
              styles.answerCount
            }>{`n=${stats.answerCount}${EN_SPACE}`}</TableText>
        )}
        {formatStatistic(stats, emphasizedStatistic)}
      </TableText>
      <TableText variant="caption">{`${otherStatistic} ${formatStatistic(stats, otherStatistic)}`}</TableText>
    </>
  );
};

const styles = StyleSheet.create({
  // On a phone, a nested text's line height can apply to the whole line.
  answerCount: {lineHeight: typography.label.lineHeight},
});
