import {type ReactNode, type Ref, useState} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import {colors} from '../theme/colors';
import {fonts, typography} from '../theme/fonts';
import {radius, spacing, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {usePalette} from '../theme/PaletteProvider';

// The numeric keypads of iOS have no minus sign.
export const SIGNED_NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input without a visible label. `TextField` adds the label and the error. */
export const Input = ({
  isInvalid = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) => {
  const {primaryText} = usePalette();
  const [isFocused, setFocused] = useState(false);

  return (
    <View
      style={[
        styles.frame,
        inputProps.multiline && styles.multilineFrame,
        isFocused && {borderColor: primaryText},
        isInvalid && styles.invalidFrame,
      ]}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        cursorColor={primaryText}
        {...inputProps}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          style,
        ]}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  multilineFrame: {borderRadius: radius.tile},
  invalidFrame: {borderColor: colors.error},
  leading: {marginLeft: spacing.lg, marginRight: -spacing.sm},
  // No `lineHeight`: on iOS it misplaces the text of a single-line input.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 120,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
