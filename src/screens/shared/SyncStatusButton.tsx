import {SyncBadge} from '../../components/SyncBadge';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {
  selectFailedEntries,
  selectPendingEntries,
} from '../../store/syncQueue/syncQueue.selectors';
import {selectIsOnline} from '../../store/syncStatus/syncStatus.selectors';

export const SyncStatusButton = () => {
  const navigation = useAppNavigation();
  const pendingCount = useAppSelector(
    state => selectPendingEntries(state).length,
  );
  const failedCount = useAppSelector(
    state => selectFailedEntries(state).length,
  );
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <SyncBadge
      pendingCount={pendingCount}
      failedCount={failedCount}
      isOnline={isOnline}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
};
