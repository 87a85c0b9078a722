import {memo} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';

import {colors, statusColors} from '../theme/colors';
import {typography} from '../theme/fonts';
import {BUTTON_HEIGHT, spacing} from '../theme/metrics';
import {usePalette} from '../theme/PaletteProvider';
import {paperTheme} from '../theme/paperTheme';
import type {TeamPalette} from '../theme/teamPalette';
import {Icon, type IconName} from './Icon';

interface ButtonColors {
  fill: string;
  text: string;
  outline?: string;
}

const getVariantColors = (palette: TeamPalette) => ({
  primary: {
    fill: palette.primary,
    text: palette.onPrimary,
    outline: palette.primaryOutline,
  },
  tonal: {
    fill: palette.primaryTint,
    text: palette.primaryText,
    outline: palette.primaryTintOutline,
  },
  outlined: {fill: colors.white, text: colors.text, outline: colors.outline},
  destructive: {fill: colors.error, text: colors.white},
  destructiveTonal: statusColors.error,
  /** On the band. */
  accent: {
    fill: palette.accent,
    text: palette.onAccent,
    outline: palette.bandHighlight,
  },
  band: {fill: palette.bandControl, text: palette.onPrimary},
});

export type ButtonVariant = keyof ReturnType<typeof getVariantColors>;

const DISABLED_COLORS = {
  fill: paperTheme.colors.surfaceDisabled,
  text: paperTheme.colors.onSurfaceDisabled,
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = memo(
  ({
    label,
    onPress,
    variant = 'primary',
    icon,
    disabled = false,
    isLoading = false,
    accessibilityLabel = label,
    style,
  }: Props) => {
    const palette = usePalette();
    const {
      fill,
      text,
      outline = fill,
    }: ButtonColors = disabled
      ? DISABLED_COLORS
      : getVariantColors(palette)[variant];
    const renderIcon = icon && (() => <Icon name={icon} color={text} />);

    return (
      <PaperButton
        mode="contained"
        accessibilityLabel={accessibilityLabel}
        buttonColor={fill}
        textColor={text}
        icon={renderIcon}
        disabled={disabled}
        loading={isLoading}
        onPress={() => !isLoading && onPress()}
        style={[styles.button, {borderColor: outline}, style]}
        contentStyle={styles.content}
        labelStyle={[
          styles.label,
          (icon || isLoading) && styles.labelAfterIcon,
        ]}>
        {label}
      </PaperButton>
    );
  },
);

const styles = StyleSheet.create({
  button: {borderRadius: BUTTON_HEIGHT / 2, borderWidth: 1, maxWidth: '100%'},
  content: {minHeight: BUTTON_HEIGHT - 2},
  label: {
    ...typography.label,
    flexShrink: 1,
    marginHorizontal: spacing.lg,
  },
  // Paper pulls the icon 16 points into the label's margin.
  labelAfterIcon: {marginLeft: spacing.xl},
});
