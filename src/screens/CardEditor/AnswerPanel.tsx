import {type ComponentType, memo, useCallback, useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {FieldLabel} from '../../components/FieldLabel';
import {InlineError} from '../../components/InlineError';
import {Panel} from '../../components/Panel';
import {TextButton} from '../../components/TextButton';
import {isAnswered} from '../../domain/cardValidation';
import {
  type FieldDef,
  type FieldType,
  getCounterRange,
  TEXT_MAX_LENGTH,
} from '../../domain/fieldTemplate';
import type {Answer} from '../../domain/scoutCard';
import {useServices} from '../../hooks/useServices';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {formatRange, getLengthStatus} from '../../utils/text';
import type {AnswerInputProps} from './answerInput';
import {BooleanField} from './BooleanField';
import {ChoiceField} from './ChoiceField';
import {CounterField} from './CounterField';
import {RatingField} from './RatingField';
import {TextAnswerField} from './TextAnswerField';

const BORDER_WIDTH = 2;

const INPUT_COMPONENTS: Record<FieldType, ComponentType<AnswerInputProps>> = {
  counter: CounterField,
  boolean: BooleanField,
  single: ChoiceField,
  multi: ChoiceField,
  shortText: TextAnswerField,
  longText: TextAnswerField,
  rating: RatingField,
};

const getHintProps = (field: FieldDef, answer: Answer | undefined) => {
  switch (field.type) {
    case 'counter':
      return {hint: formatRange(getCounterRange(field))};
    case 'multi':
      return {hint: 'Choose any'};
    case 'shortText':
    case 'longText': {
      const {hint, error} = getLengthStatus(
        String(answer ?? ''),
        TEXT_MAX_LENGTH[field.type],
      );
      return {hint, isPastLimit: error !== null};
    }
    default:
      return {};
  }
};

interface Props {
  field: FieldDef;
  answer: Answer | undefined;
  error: string | undefined;
  onChange: (field: FieldDef, answer: Answer | undefined) => void;
}

/** Memoized, so that a tap renders one field however many the card has. */
export const AnswerPanel = memo(({field, answer, error, onChange}: Props) => {
  const {haptics} = useServices();
  const InputComponent = INPUT_COMPONENTS[field.type];
  const hasAnswer = isAnswered(answer);

  const selectAnswer = useCallback(
    (selectedAnswer: Answer | undefined) => {
      haptics.playSelection();
      onChange(field, selectedAnswer);
    },
    [field, haptics, onChange],
  );

  const clearButton = useMemo(
    () => (
      <TextButton
        label="Clear"
        accessibilityLabel={`Clear ${field.label}`}
        disabled={!hasAnswer}
        onPress={() => selectAnswer(undefined)}
      />
    ),
    [field, hasAnswer, selectAnswer],
  );

  return (
    <Panel
      testID={`field-${field.id}`}
      style={[styles.panel, error !== undefined && styles.invalidPanel]}>
      <FieldLabel
        label={field.label}
        isRequired={field.required}
        {...getHintProps(field, answer)}
        isActionHidden={!hasAnswer}
        action={clearButton}
      />
      <InputComponent
        field={field}
        answer={answer}
        onChange={typedAnswer => onChange(field, typedAnswer)}
        onSelect={selectAnswer}
      />
      <InlineError message={error} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: {
    marginBottom: spacing.sm,
    padding: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.white,
  },
  invalidPanel: {borderColor: colors.error},
});
