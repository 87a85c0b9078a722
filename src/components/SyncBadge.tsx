import {StyleSheet, View} from 'react-native';

import {colors, statusColors} from '../theme/colors';
import {radius, spacing, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {usePalette} from '../theme/PaletteProvider';
import type {TeamPalette} from '../theme/teamPalette';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface QueueSummary {
  pendingCount: number;
  failedCount: number;
  isOnline: boolean;
  isStorageFull: boolean;
}

interface Props extends QueueSummary {
  onPress: () => void;
}

const getIcon = ({
  pendingCount,
  failedCount,
  isOnline,
  isStorageFull,
}: QueueSummary): IconName => {
  if (isStorageFull) {
    return 'database-alert-outline';
  }
  if (failedCount > 0) {
    return 'cloud-alert-outline';
  }
  if (!isOnline) {
    return 'cloud-off-outline';
  }
  return pendingCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline';
};

const getColors = (
  {pendingCount, failedCount, isStorageFull}: QueueSummary,
  palette: TeamPalette,
) => {
  if (isStorageFull || failedCount > 0) {
    return statusColors.error;
  }
  return pendingCount > 0
    ? {fill: palette.headerHighlight, text: palette.onHeaderHighlight}
    : {fill: colors.headerControl, text: colors.white};
};

export const SyncBadge = ({onPress, ...summary}: Props) => {
  const {fill, text} = getColors(summary, usePalette());
  const unsyncedCount = summary.pendingCount + summary.failedCount;
  const failureLabel =
    summary.failedCount > 0 ? `, ${summary.failedCount} failed` : '';
  const storageLabel = summary.isStorageFull ? ', storage full' : '';

  return (
    <Touchable
      aria-label={`Sync status, ${unsyncedCount} unsynced${failureLabel}${storageLabel}`}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.badge, {backgroundColor: fill}]}>
        <Icon name={getIcon(summary)} size={18} color={text} />
        <AppText variant="label" color={text}>
          {unsyncedCount}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
