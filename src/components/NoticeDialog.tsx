import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppDialog} from './AppDialog';
import {AppText} from './AppText';
import {Button} from './Button';

interface Props {
  title: string;
  message: string;
  onClose: () => void;
  /** Buttons, stacked above Close. */
  children?: ReactNode;
}

export const NoticeDialog = ({title, message, onClose, children}: Props) => (
  <AppDialog title={title} onDismiss={onClose}>
    <AppText color={colors.secondaryText}>{message}</AppText>
    <View style={styles.buttons}>
      {children}
      <Button label="Close" variant="outlined" onPress={onClose} />
    </View>
  </AppDialog>
);

const styles = StyleSheet.create({
  buttons: {gap: spacing.sm},
});
