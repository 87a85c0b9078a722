import {StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';

import {colors} from '../theme/colors';
import {type TextVariant, typography} from '../theme/fonts';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
}

const getDefaultColor = (variant: TextVariant) =>
  variant === 'secondary' || variant === 'caption'
    ? colors.secondaryText
    : colors.text;

export const AppText = ({
  variant = 'body',
  color = getDefaultColor(variant),
  align,
  style,
  ...textProps
}: Props) => (
  <Text
    {...textProps}
    style={[styles[variant], {color, textAlign: align}, style]}
  />
);

const styles = StyleSheet.create(typography);
