import fc from 'fast-check';

import {colors} from '../../../src/theme/colors';
import {createTeamPalette, getContrast} from '../../../src/theme/teamPalette';

const hexColorArbitrary = fc.stringMatching(/^#[0-9A-F]{6}$/);

describe('createTeamPalette', () => {
  it.each([
    ['onPrimary', 'primary'],
    ['onPrimary', 'bandControl'],
    ['onAccent', 'accent'],
    ['primaryText', 'primaryTint'],
    ['primaryText', 'background'],
    ['primaryText', 'white'],
  ])('keeps 4.5:1 for %s on %s with any pair', (textName, fillName) => {
    fc.assert(
      fc.property(
        hexColorArbitrary,
        hexColorArbitrary,
        (primaryColor, accentColor) => {
          const palette = {
            ...colors,
            ...createTeamPalette({primaryColor, accentColor}),
          };

          expect(
            getContrast(palette[textName], palette[fillName]),
          ).toBeGreaterThanOrEqual(4.5);
        },
      ),
      {
        seed: 1,
        numRuns: 500,
        examples: [
          ['#FFFF00', '#FFFFFF'],
          ['#FFFFFF', '#FFFF00'],
          ['#000000', '#000080'],
          ['#777777', '#787878'],
        ],
      },
    );
  });
});
