import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {colors} from '../theme/colors';
import {usePalette} from '../theme/PaletteProvider';

const SIZE = 116;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
// Separates the disc from the ring, which is near-black too on a light band.
const DISC_GAP = 2;
const DISC_RADIUS = CENTER - STROKE_WIDTH - DISC_GAP;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH};

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** Shown on a near-black disc. */
  children: ReactNode;
}

/** For use on the band. */
export const ProgressRing = ({progress, children}: Props) => {
  const {bandControl, bandHighlight} = usePalette();
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={CENTER} cy={CENTER} r={DISC_RADIUS} fill={colors.header} />
        <Circle {...CIRCLE} stroke={bandControl} fill="none" />
        <Circle
          {...CIRCLE}
          stroke={bandHighlight}
          fill="none"
          strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
