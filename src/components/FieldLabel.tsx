import {memo, type ReactNode} from 'react';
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
  /** Keeps the action's space, so that showing it moves nothing under the thumb. */
  isActionHidden?: boolean;
}

export const FieldLabel = memo(
  ({
    label,
    isRequired = false,
    hint,
    isPastLimit = false,
    action,
    isActionHidden = false,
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
      <View style={[styles.details, isActionHidden && styles.reversedDetails]}>
        {hint ? (
          <AppText
            variant="secondary"
            color={isPastLimit ? colors.error : undefined}>
            {hint}
          </AppText>
        ) : null}
        {action ? (
          <View
            aria-hidden={isActionHidden}
            style={isActionHidden && styles.hiddenAction}>
            {action}
          </View>
        ) : null}
      </View>
    </View>
  ),
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  label: {flexGrow: 1, minWidth: 0, maxWidth: '100%'},
  details: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  reversedDetails: {flexDirection: 'row-reverse'},
  hiddenAction: {opacity: 0},
});
