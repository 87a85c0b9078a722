import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Band} from '../../components/Band';
import {Icon} from '../../components/Icon';
import {useAppSelector} from '../../hooks/storeHooks';
import {
  selectNextAttemptAt,
  selectSyncPhase,
  selectUploadedCount,
} from '../../store/syncStatus/syncStatus.selectors';
import {usePalette} from '../../theme/PaletteProvider';
import {getSyncSummary} from './syncSummary';

interface Props {
  pendingCount: number;
  failedCount: number;
}

export const SyncSummaryBand = (counts: Props) => {
  const {onPrimary} = usePalette();
  const {icon, headline, message} = getSyncSummary({
    ...counts,
    phase: useAppSelector(selectSyncPhase),
    uploadedCount: useAppSelector(selectUploadedCount),
    nextAttemptAt: useAppSelector(selectNextAttemptAt),
  });

  return (
    <Band>
      <View aria-live="polite" style={styles.summary}>
        <Icon name={icon} size={44} color={onPrimary} />
        <AppText variant="figure" color={onPrimary} align="center">
          {headline}
        </AppText>
        <AppText color={onPrimary} align="center">
          {message}
        </AppText>
      </View>
    </Band>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center'},
});
