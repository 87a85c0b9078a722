import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  titleColor?: string;
  subtitle?: string;
  subtitleLineCount?: number;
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
  subtitle,
  subtitleLineCount = 3,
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
      <View style={styles.texts}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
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
  texts: {flex: 1},
  action: {marginRight: -spacing.sm},
});
