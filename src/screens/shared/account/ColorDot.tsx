import {colord} from 'colord';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {colors} from '../../../theme/colors';
import {radius} from '../../../theme/metrics';

interface Props {
  color: string;
  size: number;
  isChecked?: boolean;
}

export const ColorDot = ({color, size, isChecked = false}: Props) => (
  <View
    style={[styles.dot, {width: size, height: size, backgroundColor: color}]}>
    {isChecked && (
      <Icon
        name="check"
        color={colord(color).isDark() ? colors.white : colors.text}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    // Keeps a white dot visible on a white panel.
    borderWidth: 1,
    borderColor: colord(colors.text).alpha(0.25).toRgbString(),
  },
});
