import {type PressableProps, StyleSheet} from 'react-native';

import {radius, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconName;
  label: string;
  color?: string;
  fill?: string;
  iconSize?: number;
}

export const IconButton = ({
  icon,
  label,
  color,
  fill,
  iconSize = 24,
  ...pressableProps
}: Props) => (
  <Touchable
    aria-label={label}
    {...pressableProps}
    style={[styles.button, {backgroundColor: fill}]}>
    <Icon name={icon} size={iconSize} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
