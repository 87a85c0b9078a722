import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {FieldLabel} from '../../../components/FieldLabel';
import {Icon} from '../../../components/Icon';
import {InlineError} from '../../../components/InlineError';
import {Input} from '../../../components/Input';
import {colors} from '../../../theme/colors';
import {spacing} from '../../../theme/metrics';

const LABEL = 'Hex code';

interface Props {
  value: string;
  error: string | null;
  /** Shown at the end of the label's line. */
  action: ReactNode;
  onChangeText: (hexCode: string) => void;
}

/** `value` always starts with "#", whether or not the user typed or pasted one. */
export const HexCodeField = ({value, error, action, onChangeText}: Props) => (
  <View style={styles.field}>
    <FieldLabel label={LABEL} action={action} />
    <Input
      aria-label={LABEL}
      value={value.slice(1)}
      isInvalid={error !== null}
      leading={<Icon name="pound" size={16} color={colors.secondaryText} />}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={text => onChangeText(`#${text.replace(/[#\s]/g, '')}`)}
    />
    <InlineError message={error} />
  </View>
);

const styles = StyleSheet.create({
  field: {gap: spacing.md},
});
