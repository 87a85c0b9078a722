import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {radius} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';

interface Props {
  fieldLabel: string;
  step: 1 | -1;
  onStep: (step: 1 | -1) => void;
}

export const StepButton = memo(({fieldLabel, step, onStep}: Props) => {
  const {primary, primaryOutline, onPrimary, primaryTint, primaryText} =
    usePalette();
  const isIncrease = step > 0;
  const colorStyle = isIncrease
    ? {backgroundColor: primary, borderColor: primaryOutline}
    : {backgroundColor: primaryTint, borderColor: primaryTint};

  return (
    <Touchable
      aria-label={`${isIncrease ? 'Increase' : 'Decrease'} ${fieldLabel}`}
      onPress={() => onStep(step)}
      style={[styles.button, colorStyle]}>
      <Icon
        name={isIncrease ? 'plus' : 'minus'}
        size={28}
        color={isIncrease ? onPrimary : primaryText}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
