import {render, screen} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../src/components/Button';
import {SyncBadge} from '../../src/components/SyncBadge';
import {colors} from '../../src/theme/colors';
import {PaletteProvider} from '../../src/theme/PaletteProvider';
import {getContrast, GRAPHIC_MIN_CONTRAST} from '../../src/theme/teamPalette';

const renderInBlackAndNavy = (children: ReactNode) =>
  render(
    <PaletteProvider primaryColor="#000000" accentColor="#0B1F4B">
      {children}
    </PaletteProvider>,
  );

const getStyle = element => StyleSheet.flatten(element.props.style);

describe('with black and navy team colours', () => {
  it('sets a pending sync badge apart from the header', () => {
    renderInBlackAndNavy(
      <SyncBadge
        pendingCount={1}
        failedCount={0}
        isOnline
        isStorageFull={false}
        onPress={jest.fn()}
      />,
    );

    const {backgroundColor} = getStyle(screen.getByRole('button').children[0]);
    expect(getContrast(backgroundColor, colors.header)).toBeGreaterThan(
      GRAPHIC_MIN_CONTRAST,
    );
  });

  it('outlines a tonal button against the background', () => {
    renderInBlackAndNavy(
      <Button label="Add field" variant="tonal" onPress={jest.fn()} />,
    );

    const {borderColor} = getStyle(screen.getByTestId('button-container'));
    expect(getContrast(borderColor, colors.background)).toBeGreaterThan(1.1);
  });
});
