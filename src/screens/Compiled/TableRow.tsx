import {memo, useMemo} from 'react';
import {type Animated, Pressable, StyleSheet, View} from 'react-native';

import type {CompiledRow, TableSort} from '../../domain/compiledSort';
import type {FieldDef} from '../../domain/fieldTemplate';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {describeRow} from '../../utils/statsText';
import {FixedCell} from './FixedCell';
import type {CellOptions} from './OptionsDialog';
import {StatsCell} from './StatsCell';
import type {Column, TableLayout} from './tableLayout';
import {TableText} from './TableText';

interface Props {
  eventKey: string;
  row: CompiledRow;
  fields: FieldDef[];
  layout: TableLayout;
  mountedColumns: Column[];
  scrollX: Animated.Value;
  sort: TableSort;
  onShowOptions: (cellOptions: CellOptions) => void;
}

export const TableRow = memo(
  ({
    eventKey,
    row,
    fields,
    layout,
    mountedColumns,
    scrollX,
    sort,
    onShowOptions,
  }: Props) => {
    const navigation = useAppNavigation();
    const description = useMemo(
      () => describeRow(row, fields, sort.columnId),
      [row, fields, sort.columnId],
    );
    const {number: teamNumber, name} = row.team;

    // Not a Touchable: its opacity would reveal the cells under the team cell.
    return (
      <Pressable
        role="button"
        aria-label={description}
        accessibilityHint="Opens the team's profile"
        onPress={() =>
          navigation.navigate('TeamProfile', {eventKey, teamNumber})
        }
        style={[styles.row, {height: layout.rowHeight}]}>
        {({pressed}) => (
          <>
            <FixedCell
              scrollX={scrollX}
              width={layout.teamColumnWidth}
              style={[styles.teamCell, pressed && styles.pressed]}>
              <TableText variant="label">{teamNumber}</TableText>
              <TableText variant="caption">{name}</TableText>
            </FixedCell>
            <View
              testID={`compiled-row-${teamNumber}`}
              style={[StyleSheet.absoluteFill, pressed && styles.pressed]}>
              {mountedColumns.map(column => (
                <StatsCell
                  key={column.id}
                  row={row}
                  column={column}
                  fontScale={layout.fontScale}
                  columnSort={sort.columnId === column.id ? sort : undefined}
                  onShowOptions={onShowOptions}
                />
              ))}
            </View>
          </>
        )}
      </Pressable>
    );
  },
);

const styles = StyleSheet.create({
  row: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  teamCell: {
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  pressed: {backgroundColor: colors.divider},
});
