import {StyleSheet, TextInput, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {SIGNED_NUMBER_KEYBOARD} from '../../components/Input';
import {Touchable} from '../../components/Touchable';
import {parseCounterText, stepCounter} from '../../domain/counterAnswer';
import {getCounterRange} from '../../domain/fieldTemplate';
import {colors} from '../../theme/colors';
import {typography} from '../../theme/fonts';
import {radius, spacing} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';
import type {AnswerInputProps} from './answerInput';

const CONTROL_HEIGHT = 56;
const TEXT_MAX_LENGTH = 9;

export const CounterField = ({
  field,
  answer,
  onChange,
  onSelect,
}: AnswerInputProps) => {
  const {primary, primaryOutline, onPrimary, primaryTint, primaryText} =
    usePalette();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Decrease ${field.label}`}
        onPress={() => onSelect(stepCounter(field, answer, -1))}
        style={[
          styles.stepButton,
          {backgroundColor: primaryTint, borderColor: primaryTint},
        ]}>
        <Icon name="minus" size={28} color={primaryText} />
      </Touchable>
      <TextInput
        aria-label={field.label}
        value={String(answer ?? '')}
        onChangeText={text => onChange(parseCounterText(text))}
        placeholder="Blank"
        placeholderTextColor={colors.secondaryText}
        keyboardType={
          getCounterRange(field).min < 0 ? SIGNED_NUMBER_KEYBOARD : 'number-pad'
        }
        returnKeyType="done"
        maxLength={TEXT_MAX_LENGTH}
        selectTextOnFocus
        style={[styles.input, answer === undefined && styles.blankInput]}
      />
      <Touchable
        aria-label={`Increase ${field.label}`}
        onPress={() => onSelect(stepCounter(field, answer, 1))}
        style={[
          styles.stepButton,
          {backgroundColor: primary, borderColor: primaryOutline},
        ]}>
        <Icon name="plus" size={28} color={onPrimary} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  stepButton: {
    width: 80,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    borderRadius: radius.tile,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    includeFontPadding: false,
    textAlign: 'center',
    color: colors.text,
  },
  blankInput: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
