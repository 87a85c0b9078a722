import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Panel} from '../../components/Panel';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {selectUnsyncedCounts} from '../../store/session/unsyncedRecords.selectors';
import {colors} from '../../theme/colors';
import {selectUnsyncedSummary} from '../shared/account/account.selectors';

/** Leaving discards unsynced records, so a user with some and no workspace was removed. */
export const RemovalNotice = () => {
  const navigation = useAppNavigation();
  const unsyncedSummary = useAppSelector(selectUnsyncedSummary);
  const {failedCount} = useAppSelector(selectUnsyncedCounts);

  if (!unsyncedSummary) {
    return null;
  }
  return (
    <Panel title="You're no longer in your team">
      <AppText color={colors.secondaryText}>
        Your work is kept on this phone ({unsyncedSummary}). To upload it,
        rejoin that team with a new invite code
        {failedCount > 0 ? ', then tap Retry all in Sync status.' : '.'}
      </AppText>
      {failedCount > 0 && (
        <Button
          label="Open Sync status"
          variant="tonal"
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
    </Panel>
  );
};
