import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';

interface Props {
  label: string;
  isRequired?: boolean;
  /** A limit or a count, such as "6/140". */
  hint?: string;
  isPastLimit?: boolean;
  action?: ReactNode;
}

export const FieldLabel = ({
  label,
  isRequired = false,
  hint,
  isPastLimit = false,
  action,
}: Props) => (
  <View style={styles.row}>
    <AppText
      variant="label"
      aria-label={isRequired ? `${label}, required` : undefined}
      style={styles.label}>
      {label}
      {isRequired && (
        <AppText variant="label" color={colors.error}>
          {'\u00A0*'}
        </AppText>
      )}
    </AppText>
    {hint ? (
      <AppText
        variant="secondary"
        color={isPastLimit ? colors.error : undefined}>
        {hint}
      </AppText>
    ) : null}
    {action}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
