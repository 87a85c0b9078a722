import {StyleSheet, View} from 'react-native';

import {statusColors, type StatusTone} from '../theme/colors';
import {radius} from '../theme/metrics';
import {usePalette} from '../theme/PaletteProvider';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  /** Replaces the team's colour. */
  tone?: StatusTone;
}

export const IconCircle = ({icon, size = 40, tone}: Props) => {
  const {primaryTint, primaryText} = usePalette();
  const {fill, text} = tone
    ? statusColors[tone]
    : {fill: primaryTint, text: primaryText};
  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: fill},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={text} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
