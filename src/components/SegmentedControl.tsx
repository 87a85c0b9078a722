import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {radius, spacing, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props<Value> {
  segments: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  segments,
  value,
  onChange,
}: Props<Value>) => (
  <View role="tablist" style={styles.control}>
    {segments.map(segment => {
      const isSelected = segment.value === value;
      return (
        <Touchable
          key={segment.value}
          role="tab"
          aria-label={segment.label}
          aria-selected={isSelected}
          onPress={() => onChange(segment.value)}
          style={[styles.segment, isSelected && styles.selectedSegment]}>
          <AppText
            variant="label"
            align="center"
            color={isSelected ? colors.white : colors.secondaryText}>
            {segment.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
  selectedSegment: {backgroundColor: colors.header},
});
