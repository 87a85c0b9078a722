import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {type AccessibilityProps, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Sortable, {useItemContext} from 'react-native-sortables';

import {AppText} from '../../components/AppText';
import {FieldLabel} from '../../components/FieldLabel';
import {Icon} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {Touchable} from '../../components/Touchable';
import type {FieldDef} from '../../domain/fieldTemplate';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {colors} from '../../theme/colors';
import {radius, spacing, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';
import {formatFieldSummary, TYPE_DESCRIPTIONS} from './fieldDescriptions';

const MOVE_UP = {name: 'moveUp', label: 'Move up'};
const MOVE_DOWN = {name: 'moveDown', label: 'Move down'};

interface Props {
  field: FieldDef;
  index: number;
  isLast: boolean;
  onMove: (fieldId: string, toIndex: number) => void;
}

/** Compares its props by value, because each edit copies every field. */
export const FieldRow = memo(({field, index, isLast, onMove}: Props) => {
  const navigation = useAppNavigation();
  const {primaryOutline} = usePalette();
  const {activationAnimationProgress} = useItemContext();
  const dragStyle = useAnimatedStyle(() => ({
    opacity: activationAnimationProgress.value,
  }));

  const summary = formatFieldSummary(field);
  const moveActionProps: AccessibilityProps = {
    accessibilityActions: compact([index > 0 && MOVE_UP, !isLast && MOVE_DOWN]),
    onAccessibilityAction: ({nativeEvent: {actionName}}) =>
      onMove(field.id, actionName === MOVE_UP.name ? index - 1 : index + 1),
  };

  return (
    <View style={styles.row}>
      {index > 0 && <View style={styles.divider} />}
      <Animated.View
        style={[styles.dragOutline, {borderColor: primaryOutline}, dragStyle]}
      />
      <Touchable
        aria-label={compact([
          field.label,
          field.required && 'required',
          summary,
        ]).join(', ')}
        {...moveActionProps}
        onPress={() => navigation.navigate('FieldEditor', {fieldId: field.id})}
        style={styles.content}>
        <IconCircle icon={TYPE_DESCRIPTIONS[field.type].icon} />
        <View style={styles.texts}>
          <FieldLabel label={field.label} isRequired={field.required} />
          <AppText variant="secondary">{summary}</AppText>
        </View>
      </Touchable>
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={`Reorder ${field.label}`}
          accessibilityHint="Drag, or use the actions to move it up or down."
          {...moveActionProps}
          style={styles.handle}>
          <Icon name="drag-horizontal-variant" color={colors.mutedIcon} />
        </View>
      </Sortable.Handle>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: 1,
    backgroundColor: colors.divider,
  },
  dragOutline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.tile,
    borderWidth: 2,
    backgroundColor: colors.white,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
  handle: {
    flexGrow: 1,
    width: TOUCH_TARGET_SIZE + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
