import {StyleSheet} from 'react-native';

import {spacing, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {usePalette} from '../theme/PaletteProvider';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: string;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** Takes the height of one line of text; its touch target extends beyond that. */
export const TextButton = ({
  label,
  onPress,
  icon,
  color,
  disabled,
  accessibilityLabel = label,
}: Props) => {
  const {primaryText} = usePalette();
  const contentColor = color ?? primaryText;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}>
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="secondaryLabel" color={contentColor}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.lg,
  },
});
