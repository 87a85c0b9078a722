import type {TeamColors} from '../../../domain/scoutTeam';
import {getContrast, GRAPHIC_MIN_CONTRAST} from '../../../theme/teamPalette';

export type ColorKey = keyof TeamColors;

export const COLOR_KEYS: ColorKey[] = ['primaryColor', 'accentColor'];

export const COLOR_LABELS: Record<ColorKey, string> = {
  primaryColor: 'Primary',
  accentColor: 'Accent',
};

export const hasLowContrast = ({primaryColor, accentColor}: TeamColors) =>
  getContrast(primaryColor, accentColor) < GRAPHIC_MIN_CONTRAST;
