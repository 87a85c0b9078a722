import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {radius, spacing} from '../theme/metrics';
import {PanelHeader} from './PanelHeader';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  /** The panel's title and action. Only the first segment shows them. */
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** One row's part of a panel, so that a virtualized list can draw panels. */
export const PanelSegment = ({
  isFirst,
  isLast,
  title,
  action,
  children,
}: Props) => (
  <View
    style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
    {isFirst && title ? (
      <View style={styles.header}>
        <PanelHeader title={title} action={action} />
      </View>
    ) : null}
    {!isFirst && <View style={styles.divider} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  segment: {backgroundColor: colors.white, paddingHorizontal: spacing.lg},
  first: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    paddingTop: spacing.xs,
  },
  last: {
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    paddingBottom: spacing.xs,
  },
  header: {paddingTop: spacing.md},
  divider: {height: 1, backgroundColor: colors.divider},
});
