import {Platform, StyleSheet, TextInput, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {SIGNED_NUMBER_KEYBOARD} from '../../components/Input';
import {parseCounterText, stepCounter} from '../../domain/counterAnswer';
import {getCounterRange} from '../../domain/fieldTemplate';
import {colors} from '../../theme/colors';
import {typography} from '../../theme/fonts';
import {radius, spacing} from '../../theme/metrics';
import type {AnswerInputProps} from './answerInput';
import {StepButton} from './StepButton';

const CONTROL_HEIGHT = 56;
const MAX_FONT_SCALE = 1.2;
const TEXT_MAX_LENGTH = 9;

export const CounterField = ({
  field,
  answer,
  onChange,
  onSelect,
}: AnswerInputProps) => {
  const stepAnswer = useLatestCallback((step: 1 | -1) =>
    onSelect(stepCounter(field, answer, step)),
  );

  return (
    <View style={styles.row}>
      <StepButton fieldLabel={field.label} step={-1} onStep={stepAnswer} />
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
        // Android does not scroll a list from a centred single-line input.
        multiline={Platform.OS === 'android'}
        submitBehavior="blurAndSubmit"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, answer === undefined && styles.blankInput]}
      />
      <StepButton fieldLabel={field.label} step={1} onStep={stepAnswer} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  input: {
    flex: 1,
    minWidth: 0,
    // Fixed, because Android selects the whole text again after a resize.
    height: CONTROL_HEIGHT,
    padding: 0,
    borderRadius: radius.tile,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    includeFontPadding: false,
    textAlign: 'center',
    textAlignVertical: 'center',
    color: colors.text,
  },
  blankInput: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
