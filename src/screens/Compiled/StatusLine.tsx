import compact from 'lodash/compact';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {TextButton} from '../../components/TextButton';
import {useAppSelector} from '../../hooks/storeHooks';
import {
  selectHasDownloadedCards,
  selectUnsyncedCardCounts,
} from '../../store/compiled/compiled.selectors';
import type {RootState} from '../../store/rootReducer';
import {
  selectIsLive,
  selectLastSyncedAt,
} from '../../store/syncStatus/syncStatus.selectors';
import {statusColors} from '../../theme/colors';
import {spacing, TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {formatTimestamp} from '../../utils/dates';
import {formatCount, joinDetails} from '../../utils/text';

const selectConnectionText = (state: RootState) => {
  const lastSyncedAt = selectLastSyncedAt(state);
  if (lastSyncedAt === null || !selectHasDownloadedCards(state)) {
    return 'not synced yet';
  }
  return selectIsLive(state)
    ? 'live'
    : `last synced ${formatTimestamp(lastSyncedAt)}`;
};

interface Props {
  eventKey: string;
  cardCount: number;
  onExport: () => void;
}

export const StatusLine = ({eventKey, cardCount, onExport}: Props) => {
  const connectionText = useAppSelector(selectConnectionText);
  const {newCount, changedCount} = useAppSelector(state =>
    selectUnsyncedCardCounts(state, eventKey),
  );
  const unsyncedText = compact([
    newCount > 0 && formatCount(newCount, 'card'),
    changedCount > 0 && formatCount(changedCount, 'change'),
  ]).join(' and ');

  return (
    <View style={styles.line}>
      <View style={styles.texts}>
        <AppText variant="secondary">
          {joinDetails(formatCount(cardCount, 'card'), connectionText)}
        </AppText>
        {unsyncedText ? (
          <View style={styles.unsynced}>
            <Icon
              name="cellphone"
              size={14}
              color={statusColors.warning.text}
            />
            <AppText
              variant="caption"
              color={statusColors.warning.text}
              style={styles.texts}>
              {unsyncedText} only on this phone
            </AppText>
          </View>
        ) : null}
      </View>
      <TextButton label="Export" icon="export-variant" onPress={onExport} />
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md + spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: {flex: 1},
  unsynced: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
