import {
  FlashList,
  type FlashListProps,
  type ListRenderItem,
} from '@shopify/flash-list';
import {type ReactNode, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';
import {BottomInset} from './BottomInset';

// By default FlashList keeps the first visible row in place, which would scroll
// a row that is inserted at the top out of view.
const POSITION_MAINTENANCE = {disabled: true};

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'getItemType' | 'refreshing' | 'onRefresh' | 'testID'
> {
  keyExtractor: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  /** A `Band`, which scrolls with the content. */
  band?: ReactNode;
  /** Spaced like the children of `ScreenScroll`. */
  header?: ReactNode;
  /** Shown while `data` is empty. */
  emptyState?: ReactNode;
  footer?: ReactNode;
}

/** The virtualized body of a `ScreenLayout`. */
export const ScreenList = <Item,>({
  renderItem,
  band,
  header,
  emptyState,
  footer,
  ...listProps
}: Props<Item>) => {
  const renderPaddedItem = useCallback<ListRenderItem<Item>>(
    itemInfo => <View style={styles.item}>{renderItem(itemInfo)}</View>,
    [renderItem],
  );

  return (
    <FlashList
      {...listProps}
      renderItem={renderPaddedItem}
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {band}
          {header ? <View style={styles.header}>{header}</View> : null}
        </>
      }
      ListEmptyComponent={<View style={styles.item}>{emptyState}</View>}
      ListFooterComponent={
        <View style={styles.item}>
          {footer}
          <BottomInset />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  item: {paddingHorizontal: spacing.md},
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
