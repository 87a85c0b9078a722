import {SyncBadge} from '../../components/SyncBadge';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {
  selectFailedEntries,
  selectPendingEntries,
} from '../../store/syncQueue/syncQueue.selectors';
import {
  selectIsOnline,
  selectSyncPhase,
} from '../../store/syncStatus/syncStatus.selectors';

export const SyncStatusButton = () => {
  const navigation = useAppNavigation();
  const pendingCount = useAppSelector(
    state => selectPendingEntries(state).length,
  );
  const failedCount = useAppSelector(
    state => selectFailedEntries(state).length,
  );
  const isOnline = useAppSelector(selectIsOnline);
  const isStorageFull = useAppSelector(
    state => selectSyncPhase(state) === 'storageFull',
  );

  return (
    <SyncBadge
      pendingCount={pendingCount}
      failedCount={failedCount}
      isOnline={isOnline}
      isStorageFull={isStorageFull}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
};
