import {StyleSheet, View} from 'react-native';

import {statusColors, type StatusTone} from '../theme/colors';
import {radius, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface StatusChipProps {
  label: string;
  icon: IconName;
  tone: StatusTone;
}

export const StatusChip = ({label, icon, tone}: StatusChipProps) => {
  const {fill, text} = statusColors[tone];
  return (
    <View style={[styles.chip, {backgroundColor: fill}]}>
      <Icon name={icon} size={14} color={text} />
      <AppText variant="captionLabel" color={text}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
