import type {ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import {radius, spacing} from '../theme/metrics';
import {BottomInset} from './BottomInset';
import {KeyboardScrollView} from './KeyboardScrollView';

interface Props {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** A `Band`, which scrolls with the content. */
  band?: ReactNode;
  children: ReactNode;
}

/** The scrolling body of a `ScreenLayout`. It spaces its children. */
export const ScreenScroll = ({ref, band, children}: Props) => (
  // A bounce would pull the band away from the header.
  <KeyboardScrollView ref={ref} bounces={!band}>
    {band}
    <View style={[styles.content, !band && styles.contentWithoutBand]}>
      {children}
    </View>
    <BottomInset />
  </KeyboardScrollView>
);

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.md},
  contentWithoutBand: {paddingTop: radius.header + spacing.md},
});
