import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {showToast} from '../../components/ToastHost';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {selectScoutTeamId} from '../../store/session/session.selectors';
import {selectQueueEntries} from '../../store/syncQueue/syncQueue.selectors';
import {retryAllEntries} from '../../store/syncQueue/syncQueue.thunks';
import {selectIsOnline} from '../../store/syncStatus/syncStatus.selectors';

export const RetryBar = () => {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasUploadableEntry = useAppSelector(state =>
    selectQueueEntries(state).some(
      entry => entry.record.scoutTeamId === selectScoutTeamId(state),
    ),
  );

  const retryAll = () => {
    dispatch(retryAllEntries());
    if (!hasUploadableEntry) {
      showToast(
        'warning',
        'These belong to a team you were in. Rejoin it to upload them.',
      );
    } else if (!isOnline) {
      showToast(
        'warning',
        "You're offline. Everything uploads as soon as you have signal.",
      );
    }
  };

  return (
    <BottomBar>
      <Button label="Retry all" icon="refresh" onPress={retryAll} />
    </BottomBar>
  );
};
