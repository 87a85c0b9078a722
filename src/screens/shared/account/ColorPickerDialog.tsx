import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorPickerRef} from 'reanimated-color-picker';
import {object} from 'yup';

import {AppDialog} from '../../../components/AppDialog';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {StatusChip} from '../../../components/StatusChip';
import {TextButton} from '../../../components/TextButton';
import {hexColorSchema, type TeamColors} from '../../../domain/scoutTeam';
import {spacing} from '../../../theme/metrics';
import {ColorPreview} from './ColorPreview';
import {ColorSliders} from './ColorSliders';
import {ColorSwatches} from './ColorSwatches';
import {HexCodeField} from './HexCodeField';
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

const ColorPickerForm = ({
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
  // With both the swatches and the sliders, Done would be off a small screen.
  const [hasSliders, setHasSliders] = useState(false);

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
    <>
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
      <HexCodeField
        {...form.getFieldProps('hexCode')}
        onChangeText={applyHexCode}
        action={
          <TextButton
            label={hasSliders ? 'Swatches' : 'More colours'}
            onPress={() => setHasSliders(!hasSliders)}
          />
        }
      />
      {hasSliders ? (
        <ColorSliders
          ref={pickerRef}
          initialColor={color}
          onChange={applyDraggedColor}
        />
      ) : (
        <ColorSwatches selectedColor={color} onSelect={applyHexCode} />
      )}
      <ButtonRow>
        <Button label="Cancel" variant="outlined" onPress={onClose} />
        <Button label="Done" onPress={form.submit} />
      </ButtonRow>
    </>
  );
};

export const ColorPickerDialog = (props: Props) => (
  <AppDialog
    title={`${COLOR_LABELS[props.colorKey]} colour`}
    onDismiss={props.onClose}>
    <ColorPickerForm {...props} />
  </AppDialog>
);

const styles = StyleSheet.create({
  preview: {gap: spacing.sm},
  contrast: {alignItems: 'flex-start'},
});
