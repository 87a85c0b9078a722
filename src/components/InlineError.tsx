import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface Props {
  /** Nothing renders without one. */
  message: string | null | undefined;
}

export const InlineError = ({message}: Props) => {
  // iOS has no live regions.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle-outline" size={16} color={colors.error} />
      <AppText variant="secondary" color={colors.error} style={styles.message}>
        {message}
      </AppText>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  error: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  message: {flex: 1},
});
