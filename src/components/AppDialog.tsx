import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {colors} from '../theme/colors';
import {radius, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {useHiddenBackground} from './DialogHost';
import {useKeyboardHeight} from './useKeyboardHeight';

interface Props {
  title: string;
  /** Called for a tap outside the dialog, and for Android Back. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Open for as long as it is rendered. Its children render in a portal, outside
 * the navigator, so they cannot use navigation hooks. A portal passes props on
 * one commit late, so the state of a text input must live in a child.
 */
export const AppDialog = ({title, onDismiss, children}: Props) => {
  const keyboardHeight = useKeyboardHeight();
  useHiddenBackground();
  const {top, bottom} = useSafeAreaInsets();
  const maxHeight =
    useSafeAreaFrame().height - top - bottom - keyboardHeight - spacing.xxl;

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, {maxHeight, marginBottom: keyboardHeight}]}>
        <ScrollView
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </Dialog>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: spacing.lg,
    marginTop: 0,
    borderRadius: radius.panel,
    backgroundColor: colors.white,
  },
  // Paper gives a dialog's first child a top margin.
  scroll: {marginTop: 0},
  content: {padding: spacing.xl, gap: spacing.lg},
});
