import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';

interface Props {
  children: ReactNode;
}

/** Its children share the width, and stack when they do not fit side by side. */
export const ButtonRow = ({children}: Props) => (
  <View style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.cell}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  cell: {flexGrow: 1, maxWidth: '100%'},
});
