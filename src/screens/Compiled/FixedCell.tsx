import type {ReactNode} from 'react';
import {
  Animated,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {colors} from '../../theme/colors';

interface Props {
  scrollX: Animated.Value;
  width: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A cell of the team column. It cancels the horizontal scroll, and covers the cells under it. */
export const FixedCell = ({scrollX, width, style, children}: Props) => (
  <Animated.View
    style={[styles.cell, style, {width, transform: [{translateX: scrollX}]}]}>
    {children}
  </Animated.View>
);

const styles = StyleSheet.create({
  cell: {
    zIndex: 1,
    height: '100%',
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.white,
  },
});
