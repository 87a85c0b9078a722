import {createContext, type ReactNode, useContext, useMemo} from 'react';

import {DEFAULT_TEAM_COLORS, type TeamColors} from '../domain/scoutTeam';
import {createTeamPalette} from './teamPalette';

const PaletteContext = createContext(createTeamPalette(DEFAULT_TEAM_COLORS));

export const usePalette = () => useContext(PaletteContext);

interface Props extends TeamColors {
  children: ReactNode;
}

export const PaletteProvider = ({
  primaryColor,
  accentColor,
  children,
}: Props) => {
  const palette = useMemo(
    () => createTeamPalette({primaryColor, accentColor}),
    [primaryColor, accentColor],
  );
  return <PaletteContext value={palette}>{children}</PaletteContext>;
};
