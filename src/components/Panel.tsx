import type {ReactNode, Ref} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {colors} from '../theme/colors';
import {radius, spacing} from '../theme/metrics';
import {PanelHeader} from './PanelHeader';

interface Props extends ViewProps {
  ref?: Ref<View>;
  title?: string;
  /** Shown at the end of the title's line. */
  action?: ReactNode;
}

/** The white rounded surface that groups a screen's content. */
export const Panel = ({
  title,
  action,
  style,
  children,
  ...viewProps
}: Props) => (
  <View {...viewProps} style={[styles.panel, style]}>
    {title ? <PanelHeader title={title} action={action} /> : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.white,
    borderRadius: radius.panel,
    padding: spacing.lg,
    gap: spacing.md,
  },
});
