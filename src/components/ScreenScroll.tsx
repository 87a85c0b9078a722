import type {ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import {FOCUSED_INPUT_CLEARANCE, radius, spacing} from '../theme/metrics';
import {BottomInset} from './BottomInset';

interface Props {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** A `Band`, which scrolls with the content. */
  band?: ReactNode;
  children: ReactNode;
}

/** The scrolling body of a `ScreenLayout`. It spaces its children. */
export const ScreenScroll = ({ref, band, children}: Props) => (
  <KeyboardAwareScrollView
    ref={ref}
    bottomOffset={FOCUSED_INPUT_CLEARANCE}
    // Otherwise closing the keyboard undoes a scroll to an invalid field.
    disableScrollOnKeyboardHide
    // A bounce would pull the band away from the header.
    bounces={!band}
    keyboardShouldPersistTaps="handled">
    {band}
    <View style={[styles.content, !band && styles.contentWithoutBand]}>
      {children}
    </View>
    <BottomInset />
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.md},
  contentWithoutBand: {paddingTop: radius.header + spacing.md},
});
