import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';
import {getLengthStatus} from '../utils/text';
import {FieldLabel} from './FieldLabel';
import {InlineError} from './InlineError';
import {Input, type InputProps} from './Input';

interface Props extends Omit<InputProps, 'isInvalid'> {
  label: string;
  value: string;
  error?: string | null;
  /**
   * Shows a count, and a message as soon as `value` is longer. Unlike
   * `maxLength`, it never cuts off typed or pasted text.
   */
  characterLimit?: number;
}

export const TextField = ({
  label,
  error,
  characterLimit,
  ...inputProps
}: Props) => {
  const lengthStatus = characterLimit
    ? getLengthStatus(inputProps.value, characterLimit)
    : undefined;
  const message = error ?? lengthStatus?.error;
  return (
    <View style={styles.field}>
      <FieldLabel
        label={label}
        hint={lengthStatus?.hint}
        isPastLimit={Boolean(lengthStatus?.error)}
      />
      <Input aria-label={label} isInvalid={Boolean(message)} {...inputProps} />
      <InlineError message={message} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
