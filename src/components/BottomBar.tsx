import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {ButtonRow} from './ButtonRow';
import {InlineError} from './InlineError';

interface Props {
  /** Why the main action failed. */
  error?: string | null;
  /** Shown above the actions. */
  banner?: ReactNode;
  children: ReactNode;
}

/** Holds a screen's main action, above the keyboard and the safe area. */
export const BottomBar = ({error, banner, children}: Props) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{opened: bottom}}
      style={[styles.bar, {paddingBottom: bottom + spacing.md}]}>
      {banner}
      <InlineError message={error} />
      <ButtonRow>{children}</ButtonRow>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.white,
  },
});
