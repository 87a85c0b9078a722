import compact from 'lodash/compact';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {
  type NumberStatistic,
  type TableSort,
  TEAM_COLUMN_ID,
} from '../../domain/compiledSort';
import {isNumberType} from '../../domain/compiledStats';
import {type FieldDef, isChoiceType} from '../../domain/fieldTemplate';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';
import {CELL_PADDING, type Column} from './tableLayout';
import {TableText} from './TableText';

const DIRECTIONS = {
  asc: {icon: 'arrow-up', description: 'sorted ascending'},
  desc: {icon: 'arrow-down', description: 'sorted descending'},
} as const;

const getStatisticName = (
  {type}: FieldDef,
  statistic: NumberStatistic = 'mean',
) => {
  if (isNumberType(type)) {
    return statistic;
  }
  return type === 'boolean' ? '% yes' : 'most common';
};

export type HeaderColumn = Pick<Column, 'id' | 'label' | 'field'>;

interface Props {
  column: HeaderColumn;
  labelLineCount?: number;
  sort: TableSort;
  style: StyleProp<ViewStyle>;
  onPress: (column: HeaderColumn) => void;
}

export const HeaderCell = ({
  column,
  labelLineCount,
  sort,
  style,
  onPress,
}: Props) => {
  const {primaryText, primaryTint} = usePalette();
  const {id, label, field} = column;
  const columnSort = sort.columnId === id ? sort : undefined;
  const direction = columnSort && DIRECTIONS[columnSort.direction];
  const statisticName = field && getStatisticName(field, columnSort?.statistic);
  const isLeftAligned = field
    ? isChoiceType(field.type)
    : id === TEAM_COLUMN_ID;
  const color = columnSort ? primaryText : colors.secondaryText;

  return (
    <Touchable
      aria-label={compact([
        `Sort by ${label}`,
        statisticName,
        direction?.description,
      ]).join(', ')}
      aria-selected={columnSort !== undefined}
      onPress={() => onPress(column)}
      style={[
        styles.cell,
        !isLeftAligned && styles.rightAlignedCell,
        columnSort && {backgroundColor: primaryTint},
        style,
      ]}>
      {field && (
        <TableText
          variant="captionLabel"
          color={color}
          align={isLeftAligned ? 'left' : 'right'}
          numberOfLines={labelLineCount}>
          {label}
        </TableText>
      )}
      <View style={styles.lastLine}>
        <TableText
          variant={field && !columnSort ? 'caption' : 'captionLabel'}
          color={color}>
          {statisticName ?? label}
        </TableText>
        {direction && <Icon name={direction.icon} size={14} color={color} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {
    height: '100%',
    justifyContent: 'flex-end',
    paddingLeft: CELL_PADDING,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  rightAlignedCell: {
    alignItems: 'flex-end',
    paddingLeft: spacing.xs,
    paddingRight: CELL_PADDING,
  },
  lastLine: {flexDirection: 'row', alignItems: 'center'},
});
