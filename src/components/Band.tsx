import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, spacing} from '../theme/metrics';
import {usePalette} from '../theme/PaletteProvider';

const OVERLAP_HEIGHT = 28;

interface Props {
  children?: ReactNode;
}

/** The team-coloured area under the header. Its next sibling overlaps its end. */
export const Band = ({children}: Props) => (
  <View style={[styles.band, {backgroundColor: usePalette().primary}]}>
    {children ? <View style={styles.content}>{children}</View> : null}
  </View>
);

const styles = StyleSheet.create({
  band: {
    paddingTop: radius.header + spacing.md,
    paddingBottom: OVERLAP_HEIGHT,
    marginBottom: -OVERLAP_HEIGHT,
  },
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
