import {configureFonts, MD3LightTheme, type MD3Theme} from 'react-native-paper';

import {colors} from './colors';
import {fonts} from './fonts';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.text,
    surfaceDisabled: colors.divider,
    onSurfaceDisabled: colors.secondaryText,
    backdrop: 'rgba(23, 26, 33, 0.6)',
  },
  // Each Poppins weight is its own family, so no weight may be synthesized.
  fonts: configureFonts({
    config: {fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0},
  }),
};
