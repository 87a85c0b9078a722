import castArray from 'lodash/castArray';
import {StyleSheet, View} from 'react-native';

import {ChoiceChip} from '../../components/ChoiceChip';
import {spacing} from '../../theme/metrics';
import type {AnswerInputProps} from './answerInput';

/** The input of both a single choice and a multi choice. */
export const ChoiceField = ({field, answer, onSelect}: AnswerInputProps) => {
  const isMulti = field.type === 'multi';
  const isSelected = (option: string) =>
    castArray<unknown>(answer).includes(option);

  // A selection keeps the order of `options`.
  const toggleOption = (toggledOption: string) =>
    field.options.filter(option =>
      option === toggledOption ? !isSelected(option) : isSelected(option),
    );

  return (
    <View role={isMulti ? 'group' : 'radiogroup'} style={styles.options}>
      {field.options.map(option => (
        <ChoiceChip
          key={option}
          role={isMulti ? 'checkbox' : 'radio'}
          label={option}
          accessibilityLabel={`${field.label}: ${option}`}
          isSelected={isSelected(option)}
          onPress={() => onSelect(isMulti ? toggleOption(option) : option)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
