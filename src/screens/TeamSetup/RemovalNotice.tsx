import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Panel} from '../../components/Panel';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {
  selectUnsyncedCounts,
  selectUnsyncedSummary,
} from '../../store/session/unsyncedRecords.selectors';
import {colors} from '../../theme/colors';

/** Leaving a workspace discards its unsynced records, so any that remain mean a removal. */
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
      <Button
        label="Open Sync status"
        variant="tonal"
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </Panel>
  );
};
