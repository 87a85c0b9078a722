import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {ButtonRow} from '../../../components/ButtonRow';
import {Touchable} from '../../../components/Touchable';
import type {TeamColors} from '../../../domain/scoutTeam';
import {colors} from '../../../theme/colors';
import {radius, spacing, TOUCH_TARGET_SIZE} from '../../../theme/metrics';
import {GRAPHIC_MIN_CONTRAST} from '../../../theme/teamPalette';
import {ColorDot} from './ColorDot';
import {ColorPickerDialog} from './ColorPickerDialog';
import {ColorPreview} from './ColorPreview';
import {
  COLOR_KEYS,
  COLOR_LABELS,
  type ColorKey,
  hasLowContrast,
} from './teamColors';

interface Props {
  teamName: string;
  teamColors: TeamColors;
  onChange: (colorKey: ColorKey, color: string) => void;
}

export const TeamColorsEditor = ({teamName, teamColors, onChange}: Props) => {
  const [openColorKey, setOpenColorKey] = useState<ColorKey | null>(null);

  const openPicker = (colorKey: ColorKey) => {
    Keyboard.dismiss();
    setOpenColorKey(colorKey);
  };

  return (
    <>
      <ButtonRow>
        {COLOR_KEYS.map(colorKey => (
          <Touchable
            key={colorKey}
            aria-label={`${COLOR_LABELS[colorKey]} colour, ${teamColors[colorKey]}`}
            aria-expanded={colorKey === openColorKey}
            onPress={() => openPicker(colorKey)}
            style={styles.colorButton}>
            <ColorDot color={teamColors[colorKey]} size={24} />
            <AppText variant="bodyMedium">{COLOR_LABELS[colorKey]}</AppText>
          </Touchable>
        ))}
      </ButtonRow>
      <ColorPreview teamName={teamName} teamColors={teamColors} />
      {hasLowContrast(teamColors) && (
        <Banner
          tone="warning"
          message={`These colours are hard to tell apart: their contrast is below ${GRAPHIC_MIN_CONTRAST}:1. Try one light and one dark.`}
        />
      )}
      {openColorKey && (
        <ColorPickerDialog
          teamName={teamName}
          teamColors={teamColors}
          colorKey={openColorKey}
          onChange={color => onChange(openColorKey, color)}
          onClose={() => setOpenColorKey(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  colorButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
