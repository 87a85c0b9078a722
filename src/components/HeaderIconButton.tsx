import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';

const ICON_SIZES = {leading: 32, trailing: 28};

interface Props {
  icon: IconName;
  label: string;
  /** The end of the header whose padding the touch target overlaps. */
  edge?: keyof typeof ICON_SIZES;
  onPress: () => void;
}

export const HeaderIconButton = ({
  icon,
  label,
  edge = 'trailing',
  onPress,
}: Props) => (
  <View style={styles[edge]}>
    <IconButton
      icon={icon}
      iconSize={ICON_SIZES[edge]}
      label={label}
      color={colors.white}
      onPress={() => onPress()}
    />
  </View>
);

const styles = StyleSheet.create({
  leading: {marginLeft: -spacing.lg},
  trailing: {marginRight: -spacing.sm},
});
