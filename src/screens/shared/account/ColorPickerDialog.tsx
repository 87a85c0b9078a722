import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ColorPicker, {
  type ColorPickerRef,
  HueSlider,
  Panel1,
} from 'reanimated-color-picker';
import {object} from 'yup';

import {AppDialog} from '../../../components/AppDialog';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Icon} from '../../../components/Icon';
import {StatusChip} from '../../../components/StatusChip';
import {TextField} from '../../../components/TextField';
import {hexColorSchema, type TeamColors} from '../../../domain/scoutTeam';
import {colors} from '../../../theme/colors';
import {radius, spacing, TOUCH_TARGET_SIZE} from '../../../theme/metrics';
import {ColorPreview} from './ColorPreview';
import {ColorSwatches} from './ColorSwatches';
import {COLOR_LABELS, type ColorKey, hasLowContrast} from './teamColors';
import {useSchemaForm} from './useSchemaForm';

const hexFormSchema = object({hexCode: hexColorSchema});

interface Props {
  teamName: string;
  teamColors: TeamColors;
  colorKey: ColorKey;
  onChange: (color: string) => void;
  onClose: () => void;
}

export const ColorPickerDialog = ({
  teamName,
  teamColors,
  colorKey,
  onChange,
  onClose,
}: Props) => {
  const initialColor = teamColors[colorKey];
  const pickerRef = useRef<ColorPickerRef>(null);
  // The last valid `hexCode`, which the preview keeps while one is half typed.
  const [color, setColor] = useState(initialColor);
  const previewColors = {...teamColors, [colorKey]: color};

  const form = useSchemaForm({
    initialValues: {hexCode: initialColor},
    schema: hexFormSchema,
    onSubmit: () => {
      onChange(color);
      onClose();
    },
  });

  const applyDraggedColor = (draggedColor: string) => {
    form.setValue('hexCode', draggedColor);
    setColor(draggedColor);
  };

  const applyHexCode = (hexCode: string) => {
    form.setValue('hexCode', hexCode);
    if (hexColorSchema.isValidSync(hexCode)) {
      setColor(hexColorSchema.cast(hexCode));
      pickerRef.current?.setColor(hexCode);
    }
  };

  return (
    <AppDialog title={`${COLOR_LABELS[colorKey]} colour`} onDismiss={onClose}>
      <View style={styles.preview}>
        <ColorPreview teamName={teamName} teamColors={previewColors} />
        {/* Always one chip, so that the dialog never moves during a drag. */}
        <View aria-live="polite" style={styles.contrast}>
          {hasLowContrast(previewColors) ? (
            <StatusChip
              label="Low contrast"
              icon="alert-outline"
              tone="warning"
            />
          ) : (
            <StatusChip label="Good contrast" icon="check" tone="success" />
          )}
        </View>
      </View>
      {/* Near the top, where it stays in view once the keyboard opens. */}
      <TextField
        label="Hex code"
        value={form.values.hexCode.replace('#', '')}
        error={form.getFieldProps('hexCode').error}
        leading={<Icon name="pound" size={16} color={colors.secondaryText} />}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={text => applyHexCode(`#${text.replace(/[#\s]/g, '')}`)}
      />
      <ColorSwatches selectedColor={color} onSelect={applyHexCode} />
      {/* A `value` that followed the drag would animate the thumb back to it. */}
      <ColorPicker
        ref={pickerRef}
        value={initialColor}
        boundedThumb
        thumbSize={32}
        sliderThickness={TOUCH_TARGET_SIZE}
        colorAnnouncementFormat="hex"
        onChangeJS={({hex}) => applyDraggedColor(hex.toUpperCase())}
        style={styles.picker}>
        <Panel1 style={styles.shadePanel} />
        <HueSlider style={styles.hueSlider} />
      </ColorPicker>
      <ButtonRow>
        <Button label="Cancel" variant="outlined" onPress={onClose} />
        <Button label="Done" onPress={form.submit} />
      </ButtonRow>
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  preview: {gap: spacing.sm},
  contrast: {alignItems: 'flex-start'},
  picker: {gap: spacing.sm},
  shadePanel: {height: 112, borderRadius: radius.tile},
  hueSlider: {borderRadius: radius.tile},
});
