import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {statusColors, type StatusTone} from '../theme/colors';
import {radius, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TextButton} from './TextButton';

const TONE_ICONS: Record<StatusTone, IconName> = {
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface Props {
  tone: StatusTone;
  message: ReactNode;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
}

export const Banner = ({
  tone,
  message,
  icon = TONE_ICONS[tone],
  action,
}: Props) => {
  const {fill, text} = statusColors[tone];
  return (
    <View aria-live="polite" style={[styles.banner, {backgroundColor: fill}]}>
      <Icon name={icon} size={20} color={text} />
      <AppText variant="secondary" color={text} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={text} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
  },
  message: {flex: 1},
});
