import {useMemo, useRef, useState, useCallback} from 'react';
import {
  Animated,
  FlatList,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type {CompiledRow, TableSort} from '../../domain/compiledSort';
import type {FieldDef} from '../../domain/fieldTemplate';
import {colors} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';
import {type CellOptions, OptionsDialog} from './OptionsDialog';
import {TableHeader} from './TableHeader';
import {createTableLayout} from './tableLayout';
import {TableRow} from './TableRow';
import {useHorizontalScroll} from './useHorizontalScroll';

const TABLE_MARGIN = spacing.md;

// The mounted rows, in viewport heights.
const WINDOW_SIZE = 3;
const INITIAL_ROW_COUNT = 12;

const getRowKey = (row: CompiledRow) => String(row.team.number);

/** Shows that more columns follow, even when the viewport ends between two. */
const flashScrollIndicators = (scrollView: ScrollView | null) =>
  scrollView?.flashScrollIndicators();

interface Props {
  eventKey: string;
  /** In the order of `sort`. */
  rows: CompiledRow[];
  fields: FieldDef[];
  sort: TableSort;
  onSort: (sort: TableSort) => void;
}

/** The header and the vertical list share one horizontal ScrollView, so their columns cannot drift apart. */
export const CompiledTable = ({
  eventKey,
  rows,
  fields,
  sort,
  onSort,
}: Props) => {
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const viewportWidth = windowWidth - 2 * TABLE_MARGIN;
  const layout = useMemo(
    () => createTableLayout(fields, viewportWidth, fontScale),
    [fields, viewportWidth, fontScale],
  );
  const {scrollX, onScroll, mountedColumns} = useHorizontalScroll(
    layout.columns,
    viewportWidth,
  );
  const listRef = useRef<FlatList<CompiledRow>>(null);
  const [dialogOptions, setDialogOptions] = useState<CellOptions | null>(null);

  const applySort = useCallback(
    (nextSort: TableSort) => {
      onSort(nextSort);
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    },
    [onSort],
  );

  const columnProps = {layout, mountedColumns, scrollX, sort};
  const maxHeight = layout.headerHeight + rows.length * layout.rowHeight;

  return (
    <View style={[styles.table, {maxHeight}]}>
      <Animated.ScrollView
        ref={flashScrollIndicators}
        testID="compiled-table"
        horizontal
        persistentScrollbar
        // Overscroll would move or stretch the team column.
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={onScroll}>
        <View style={{width: layout.contentWidth}}>
          <TableHeader {...columnProps} onSort={applySort} />
          <FlatList
            ref={listRef}
            testID="compiled-list"
            data={rows}
            keyExtractor={getRowKey}
            renderItem={({item}) => (
              <TableRow
                {...columnProps}
                eventKey={eventKey}
                row={item}
                fields={fields}
                onShowOptions={setDialogOptions}
              />
            )}
            getItemLayout={(_rows, index) => ({
              index,
              length: layout.rowHeight,
              offset: index * layout.rowHeight,
            })}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={WINDOW_SIZE}
            // It would be drawn beside the last column, usually outside the viewport.
            showsVerticalScrollIndicator={false}
          />
        </View>
      </Animated.ScrollView>
      {dialogOptions && (
        <OptionsDialog
          {...dialogOptions}
          onClose={() => setDialogOptions(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  table: {
    flex: 1,
    marginHorizontal: TABLE_MARGIN,
    borderRadius: radius.panel,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
});
