import {StyleSheet, View} from 'react-native';

import {Touchable} from '../../../components/Touchable';
import {DEFAULT_TEAM_COLORS} from '../../../domain/scoutTeam';
import {TOUCH_TARGET_SIZE} from '../../../theme/metrics';
import {ColorDot} from './ColorDot';

const SWATCHES = {
  Red: '#D32F2F',
  Orange: '#F57C00',
  Yellow: DEFAULT_TEAM_COLORS.accentColor,
  Green: '#1B7F3B',
  Blue: DEFAULT_TEAM_COLORS.primaryColor,
  Maroon: '#8C1D2C',
  Purple: '#5E35B1',
  Navy: '#0B1F4B',
  Black: '#000000',
  White: '#FFFFFF',
};

interface Props {
  selectedColor: string;
  onSelect: (color: string) => void;
}

export const ColorSwatches = ({selectedColor, onSelect}: Props) => (
  <View role="radiogroup" aria-label="Common colours" style={styles.grid}>
    {Object.entries(SWATCHES).map(([name, color]) => (
      <Touchable
        key={name}
        role="radio"
        aria-label={name}
        aria-checked={color === selectedColor}
        onPress={() => onSelect(color)}
        style={styles.swatch}>
        <ColorDot color={color} size={40} isChecked={color === selectedColor} />
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  swatch: {
    width: '20%',
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
