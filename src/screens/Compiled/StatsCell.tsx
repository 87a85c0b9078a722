import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {CompiledRow, TableSort} from '../../domain/compiledSort';
import {isChoiceType} from '../../domain/fieldTemplate';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';
import {hasAnswers, NO_FIGURE} from '../../utils/statsText';
import {ChoiceFigure} from './ChoiceFigure';
import {NumberFigure} from './NumberFigure';
import type {CellOptions} from './OptionsDialog';
import {CELL_PADDING, type Column} from './tableLayout';
import {TableText} from './TableText';

interface Props {
  row: CompiledRow;
  column: Column;
  fontScale: number;
  /** Undefined unless the table is sorted by `column`. */
  columnSort: TableSort | undefined;
  onShowOptions: (cellOptions: CellOptions) => void;
}

const renderFigure = ({
  row,
  column,
  fontScale,
  columnSort,
  onShowOptions,
}: Props) => {
  const {team, cardCount, fieldStats} = row;
  const stats = fieldStats[column.id];
  const variant = columnSort ? 'label' : 'body';

  if (!column.field && cardCount > 0) {
    return <TableText variant={variant}>{cardCount}</TableText>;
  }
  if (!stats || !hasAnswers(stats)) {
    return <TableText color={colors.secondaryText}>{NO_FIGURE}</TableText>;
  }
  if ('mean' in stats) {
    return (
      <NumberFigure
        stats={stats}
        cardCount={cardCount}
        emphasizedStatistic={columnSort?.statistic}
      />
    );
  }
  if ('percentYes' in stats) {
    return <TableText variant={variant}>{`${stats.percentYes}%`}</TableText>;
  }
  const options = stats.mostCommonOptions;
  return (
    <ChoiceFigure
      options={options}
      column={column}
      fontScale={fontScale}
      onShowAll={() => onShowOptions({team, fieldLabel: column.label, options})}
    />
  );
};

export const StatsCell = memo((props: Props) => {
  const {primaryTint} = usePalette();
  const {field, left, width} = props.column;
  return (
    <View
      style={[
        styles.cell,
        field && isChoiceType(field.type) ? styles.textCell : styles.numberCell,
        {left, width},
        props.columnSort && {backgroundColor: primaryTint},
      ]}>
      {renderFigure(props)}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {position: 'absolute', height: '100%', justifyContent: 'center'},
  textCell: {paddingLeft: CELL_PADDING, paddingRight: spacing.xs},
  numberCell: {alignItems: 'flex-end', paddingRight: CELL_PADDING},
});
