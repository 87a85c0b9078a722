import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Panel} from './Panel';

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** The panel for an empty, offline or error state. */
export const EmptyState = ({icon, title, message, children}: Props) => (
  <Panel style={styles.panel}>
    <View style={styles.icon}>
      <IconCircle icon={icon} size={72} />
    </View>
    <View style={styles.texts}>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color={colors.secondaryText} align="center">
          {message}
        </AppText>
      ) : null}
    </View>
    {children}
  </Panel>
);

const styles = StyleSheet.create({
  panel: {padding: spacing.xl},
  icon: {alignItems: 'center'},
  texts: {gap: spacing.xs},
});
