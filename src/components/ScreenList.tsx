import {type ReactNode, useMemo} from 'react';
import {FlatList, RefreshControl, StyleSheet, View} from 'react-native';

import {radius, spacing} from '../theme/metrics';
import {BottomInset} from './BottomInset';
import {KeyboardScrollView} from './KeyboardScrollView';
import {PanelSegment} from './PanelSegment';

// In viewport heights. The default of 21 would mount most of a season's events.
const WINDOW_SIZE = 5;

interface ListSection<Item> {
  title?: string;
  items: Item[];
}

const createRows = <Item,>({title, items}: ListSection<Item>) =>
  items.map((item, index) => ({
    item,
    title,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));

interface Props<Item> {
  /** Each section that has items is one panel. */
  sections: ListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** A `Band`, which scrolls with the content. */
  band: ReactNode;
  /** Spaced like the children of `ScreenScroll`. */
  header?: ReactNode;
  /** Shown while no section has items. */
  emptyState?: ReactNode;
  footer?: ReactNode;
  isRefreshing?: boolean;
  onRefresh?: () => void;
}

/** The virtualized body of a `ScreenLayout`. */
export const ScreenList = <Item,>({
  sections,
  getKey,
  renderRow,
  band,
  header,
  emptyState,
  footer,
  isRefreshing = false,
  onRefresh,
}: Props<Item>) => {
  const rows = useMemo(() => sections.flatMap(createRows), [sections]);

  return (
    <FlatList
      data={rows}
      keyExtractor={row => getKey(row.item)}
      renderItem={({item: {item, ...segmentProps}}) => (
        <View style={[styles.inset, segmentProps.isLast && styles.sectionEnd]}>
          <PanelSegment {...segmentProps}>{renderRow(item)}</PanelSegment>
        </View>
      )}
      windowSize={WINDOW_SIZE}
      // On Android, clipping would detach the focused search input.
      removeClippedSubviews={false}
      renderScrollComponent={KeyboardScrollView}
      keyboardDismissMode="on-drag"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            progressViewOffset={radius.header}
          />
        )
      }
      ListHeaderComponent={
        <>
          {band}
          {header ? (
            <View style={[styles.inset, styles.header, styles.sectionEnd]}>
              {header}
            </View>
          ) : null}
        </>
      }
      ListEmptyComponent={<View style={styles.inset}>{emptyState}</View>}
      ListFooterComponent={
        <View style={styles.inset}>
          {footer}
          <BottomInset />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  inset: {paddingHorizontal: spacing.md},
  header: {gap: spacing.md},
  sectionEnd: {paddingBottom: spacing.md},
});
