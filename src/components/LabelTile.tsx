import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {radius, spacing} from '../theme/metrics';
import {usePalette} from '../theme/PaletteProvider';
import {AppText} from './AppText';

interface Props {
  label: string | number;
  /** Shown above `label`. */
  overline?: string;
  isHighlighted: boolean;
}

/** Leads a list row with a date or a team number. */
export const LabelTile = ({label, overline, isHighlighted}: Props) => {
  const {primaryTint, primaryText} = usePalette();
  const textColor = isHighlighted ? primaryText : colors.secondaryText;
  return (
    <View
      style={[
        styles.tile,
        {backgroundColor: isHighlighted ? primaryTint : colors.background},
      ]}>
      {overline ? (
        <AppText variant="captionLabel" color={textColor}>
          {overline}
        </AppText>
      ) : null}
      <AppText variant="label" color={textColor}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    minWidth: 60,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.tile,
  },
});
