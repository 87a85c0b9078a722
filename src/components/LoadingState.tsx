import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {usePalette} from '../theme/PaletteProvider';
import {AppText} from './AppText';
import {Panel} from './Panel';

interface Props {
  message: string;
}

export const LoadingState = ({message}: Props) => (
  <Panel style={styles.panel}>
    <ActivityIndicator size="large" color={usePalette().primaryText} />
    <AppText color={colors.secondaryText} align="center">
      {message}
    </AppText>
  </Panel>
);

const styles = StyleSheet.create({
  panel: {padding: spacing.xxl},
});
