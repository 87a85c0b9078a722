import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {colors} from '../theme/colors';
import {spacing, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {usePalette} from '../theme/PaletteProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const CHECK_MARK_SIZE = 16;

interface Props {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const ChoiceChip = ({
  label,
  role,
  isSelected,
  onPress,
  accessibilityLabel = label,
  style,
}: Props) => {
  const {primary, primaryOutline, onPrimary} = usePalette();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected && styles.selectedChip,
        isSelected && {backgroundColor: primary, borderColor: primaryOutline},
        style,
      ]}>
      {isSelected && (
        <Icon name="check" size={CHECK_MARK_SIZE} color={onPrimary} />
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
    paddingHorizontal: spacing.md + (CHECK_MARK_SIZE + spacing.xs) / 2,
    paddingVertical: spacing.sm,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  // The check mark replaces padding, so that chips never move under the thumb.
  selectedChip: {paddingHorizontal: spacing.md},
  label: {flexShrink: 1},
});
