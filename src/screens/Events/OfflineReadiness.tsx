import {StyleSheet, View} from 'react-native';

import {StatusChip, type StatusChipProps} from '../../components/StatusChip';
import type {DirectoryEvent} from '../../domain/directory';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectIsEventReadyOffline} from '../../store/directory/directory.selectors';
import type {RootState} from '../../store/rootReducer';
import {selectIsOnline} from '../../store/syncStatus/syncStatus.selectors';
import {spacing} from '../../theme/metrics';

const READINESS_CHIPS = {
  ready: {label: 'Ready offline', icon: 'check', tone: 'success'},
  noTeams: {label: 'No team list yet', icon: 'clock-outline', tone: 'neutral'},
  downloading: {
    label: 'Downloading',
    icon: 'cloud-download-outline',
    tone: 'neutral',
  },
  offline: {
    label: 'Not downloaded',
    icon: 'cloud-off-outline',
    tone: 'warning',
  },
} satisfies Record<string, StatusChipProps>;

const selectReadiness = (state: RootState, event: DirectoryEvent) => {
  if (event.teamNumbers.length === 0) {
    return 'noTeams';
  }
  if (selectIsEventReadyOffline(state, event.key)) {
    return 'ready';
  }
  return selectIsOnline(state) ? 'downloading' : 'offline';
};

interface Props {
  event: DirectoryEvent;
}

export const OfflineReadiness = ({event}: Props) => {
  const readiness = useAppSelector(state => selectReadiness(state, event));
  return (
    <View style={styles.readiness}>
      <StatusChip {...READINESS_CHIPS[readiness]} />
    </View>
  );
};

const styles = StyleSheet.create({
  readiness: {alignItems: 'flex-start', marginTop: spacing.xs},
});
