import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';
import {AppText} from './AppText';

interface Props {
  title: string;
  action?: ReactNode;
}

export const PanelHeader = ({title, action}: Props) => (
  <View style={styles.header}>
    <AppText role="heading" variant="heading" style={styles.title}>
      {title}
    </AppText>
    {action}
  </View>
);

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
