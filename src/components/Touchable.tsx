import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button, unless `role` says otherwise, that dims while pressed. */
export const Touchable = ({style, ...pressableProps}: Props) => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({pressed}) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
