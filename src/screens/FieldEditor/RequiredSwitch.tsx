import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {spacing, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';

interface Props {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is too small a target. */
export const RequiredSwitch = ({value, onChange}: Props) => (
  <Touchable
    role="switch"
    aria-label="Required"
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={styles.row}>
    <View style={styles.texts}>
      <AppText variant="label">Required</AppText>
      <AppText variant="secondary">
        Scouts must answer it to save a card.
      </AppText>
    </View>
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} color={usePalette().primaryOutline} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  texts: {flex: 1},
  indicator: {pointerEvents: 'none'},
});
