import {memo, useState} from 'react';
import {type Animated, StyleSheet, View} from 'react-native';

import {
  type TableSort,
  TEAM_COLUMN_ID,
  toggleSort,
} from '../../domain/compiledSort';
import {isNumberType} from '../../domain/compiledStats';
import type {FieldDef} from '../../domain/fieldTemplate';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {FixedCell} from './FixedCell';
import {HeaderCell, type HeaderColumn} from './HeaderCell';
import {SortDialog} from './SortDialog';
import type {Column, TableLayout} from './tableLayout';

const TEAM_COLUMN = {id: TEAM_COLUMN_ID, label: 'Team'};

interface Props {
  layout: TableLayout;
  mountedColumns: Column[];
  scrollX: Animated.Value;
  sort: TableSort;
  onSort: (sort: TableSort) => void;
}

export const TableHeader = memo(
  ({layout, mountedColumns, scrollX, sort, onSort}: Props) => {
    const [dialogField, setDialogField] = useState<FieldDef | null>(null);

    const selectColumn = (column: HeaderColumn) => {
      if (column.field && isNumberType(column.field.type)) {
        setDialogField(column.field);
      } else {
        onSort(toggleSort(sort, column));
      }
    };

    return (
      <View style={[styles.header, {height: layout.headerHeight}]}>
        <FixedCell scrollX={scrollX} width={layout.teamColumnWidth}>
          <HeaderCell
            column={TEAM_COLUMN}
            sort={sort}
            style={styles.teamCell}
            onPress={selectColumn}
          />
        </FixedCell>
        {mountedColumns.map(column => (
          <HeaderCell
            key={column.id}
            column={column}
            labelLineCount={layout.labelLineCount}
            sort={sort}
            style={[styles.cell, {left: column.left, width: column.width}]}
            onPress={selectColumn}
          />
        ))}
        {dialogField && (
          <SortDialog
            field={dialogField}
            sort={sort}
            onSort={onSort}
            onClose={() => setDialogField(null)}
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  header: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  teamCell: {paddingLeft: spacing.lg},
  cell: {position: 'absolute'},
});
