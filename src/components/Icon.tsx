import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';

import {colors} from '../theme/colors';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the control or text beside it carries the label. */
export const Icon = memo(({name, size = 22, color = colors.text}: Props) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
));
