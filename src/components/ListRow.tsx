import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {SyncState} from '../domain/workspaceRecord';
import {spacing, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {AppText} from './AppText';
import {SyncStateChip} from './SyncStateChip';
import {Touchable} from './Touchable';

// With less room than this beside the chip, the texts go above it.
const TEXTS_MIN_WIDTH = 150;

interface Props {
  title: string;
  titleColor?: string;
  titleLineCount?: number;
  subtitle?: string;
  subtitleLineCount?: number;
  /** Shown as a chip. */
  syncState?: SyncState;
  leading?: ReactNode;
  /** Part of the row's own touch target. */
  trailing?: ReactNode;
  /** A control of its own, beside the row's touch target. */
  action?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** By default, screen readers read the row's texts. */
  accessibilityLabel?: string;
}

export const ListRow = ({
  title,
  titleColor,
  titleLineCount,
  subtitle,
  subtitleLineCount = 3,
  syncState,
  leading,
  trailing,
  action,
  children,
  onPress,
  accessibilityLabel,
}: Props) => {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText
            variant="label"
            color={titleColor}
            numberOfLines={titleLineCount}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {syncState && <SyncStateChip syncState={syncState} />}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  // No `flexShrink`: Yoga ignores the basis of an only child that grows and shrinks.
  texts: {flexGrow: 1, flexBasis: TEXTS_MIN_WIDTH, maxWidth: '100%'},
  action: {marginRight: -spacing.sm},
});
