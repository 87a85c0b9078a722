import {StyleSheet, View} from 'react-native';

import {ChoiceChip} from '../../components/ChoiceChip';
import {spacing} from '../../theme/metrics';
import type {AnswerInputProps} from './answerInput';

const CHOICES = [
  {label: 'Yes', value: true},
  {label: 'No', value: false},
];

export const BooleanField = ({field, answer, onSelect}: AnswerInputProps) => (
  <View role="radiogroup" style={styles.row}>
    {CHOICES.map(({label, value}) => (
      <ChoiceChip
        key={label}
        role="radio"
        label={label}
        accessibilityLabel={`${field.label}: ${label}`}
        isSelected={answer === value}
        onPress={() => onSelect(value)}
        style={styles.chip}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  chip: {width: '50%', flexShrink: 1},
});
