import {type Ref, useState} from 'react';
import {StyleSheet} from 'react-native';
import ColorPicker, {
  type ColorPickerRef,
  HueSlider,
  Panel1,
} from 'reanimated-color-picker';

import {radius, spacing, TOUCH_TARGET_SIZE} from '../../../theme/metrics';

interface Props {
  /** Its `setColor` moves the thumbs. */
  ref: Ref<ColorPickerRef>;
  initialColor: string;
  onChange: (color: string) => void;
}

export const ColorSliders = ({ref, initialColor, onChange}: Props) => {
  // A `value` that followed the drag would lag behind it, and pull the thumb back.
  const [value] = useState(initialColor);
  return (
    <ColorPicker
      ref={ref}
      value={value}
      boundedThumb
      thumbSize={32}
      sliderThickness={TOUCH_TARGET_SIZE}
      colorAnnouncementFormat="hex"
      onChangeJS={({hex}) => onChange(hex.toUpperCase())}
      style={styles.picker}>
      <Panel1 style={styles.shadePanel} />
      <HueSlider style={styles.hueSlider} />
    </ColorPicker>
  );
};

const styles = StyleSheet.create({
  picker: {gap: spacing.sm},
  shadePanel: {height: 104, borderRadius: radius.tile},
  hueSlider: {borderRadius: radius.tile},
});
