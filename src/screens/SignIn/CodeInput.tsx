import times from 'lodash/times';
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {SIGN_IN_CODE_LENGTH} from '../../domain/account';
import {colors} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';

// `maxLength` would cut a pasted " 123 456" before its spaces are removed.
const extractCode = (text: string) =>
  text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);

interface Props {
  value: string;
  isInvalid: boolean;
  onChangeText: (code: string) => void;
}

/** One invisible input covers the digit cells, so that paste and autofill work. */
export const CodeInput = ({value, isInvalid, onChangeText}: Props) => {
  const {primaryText, primaryTint} = usePalette();
  const [isFocused, setFocused] = useState(false);
  const activeCellStyle = {
    borderColor: primaryText,
    backgroundColor: primaryTint,
  };

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {times(SIGN_IN_CODE_LENGTH, index => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalidCell,
              isFocused && index === value.length && activeCellStyle,
            ]}>
            <AppText variant="figure" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="email-otp"
        textContentType="oneTimeCode"
        onChangeText={text => onChangeText(extractCode(text))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', gap: spacing.xs},
  cell: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalidCell: {borderColor: colors.error},
  // iOS sends no touches to a view whose opacity is 0.01 or less. The tiny font
  // makes every tap put the caret after the last digit.
  input: {opacity: 0.02, fontSize: 1, color: colors.white},
});
