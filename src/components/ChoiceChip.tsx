import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {spacing, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {usePalette} from '../theme/PaletteProvider';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  /** Shown in place of the check mark, so that selecting does not change the width. */
  unselectedIcon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const ChoiceChip = ({
  label,
  role,
  isSelected,
  onPress,
  unselectedIcon,
  accessibilityLabel = label,
  style,
}: Props) => {
  const {primary, primaryOutline, onPrimary} = usePalette();
  const icon = isSelected ? 'check' : unselectedIcon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected && {backgroundColor: primary, borderColor: primaryOutline},
        style,
      ]}>
      {icon && (
        <Icon
          name={icon}
          size={18}
          color={isSelected ? onPrimary : colors.mutedIcon}
        />
      )}
      <AppText
        variant="bodyMedium"
        color={isSelected ? onPrimary : colors.text}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  label: {flexShrink: 1},
});
