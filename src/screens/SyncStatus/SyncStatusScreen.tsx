import {useCallback, useMemo, useState} from 'react';

import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {Panel} from '../../components/Panel';
import {ScreenList} from '../../components/ScreenList';
import {TextButton} from '../../components/TextButton';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {selectReadOnlyDrafts} from '../../store/session/unsyncedRecords.selectors';
import type {QueueEntry} from '../../store/syncQueue/queueEntry';
import {
  selectFailedEntries,
  selectPendingEntries,
  selectQueueEntries,
} from '../../store/syncQueue/syncQueue.selectors';
import {dismissNotices} from '../../store/syncStatus/notices.slice';
import {
  selectLastSyncedAt,
  selectNotices,
} from '../../store/syncStatus/syncStatus.selectors';
import type {ScreenProps} from '../../types/navigation';
import {formatDayAndTime} from '../../utils/dates';
import {SignedInLayout} from '../shared/SignedInLayout';
import {EntryDialog} from './EntryDialog';
import {EntryRow} from './EntryRow';
import {ReadOnlyDraftsPanel} from './ReadOnlyDraftsPanel';
import {RetryBar} from './RetryBar';
import {SyncSummaryBand} from './SyncSummaryBand';

export const SyncStatusScreen = ({navigation}: ScreenProps<'SyncStatus'>) => {
  const dispatch = useAppDispatch();
  const failedEntries = useAppSelector(selectFailedEntries);
  const pendingEntries = useAppSelector(selectPendingEntries);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const notices = useAppSelector(selectNotices);
  const drafts = useAppSelector(selectReadOnlyDrafts);
  const hasDrafts = drafts.cards.length + drafts.templates.length > 0;
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const openedEntry = useAppSelector(selectQueueEntries).find(
    entry => entry.id === openEntryId,
  );

  const sections = useMemo(
    () => [
      {title: 'Failed', items: failedEntries},
      {title: 'Pending', items: pendingEntries},
    ],
    [failedEntries, pendingEntries],
  );

  const openEntry = useCallback(
    ({id, kind, record}: QueueEntry) => {
      if (kind === 'card' && !record.deleted) {
        navigation.navigate('CardDetail', {cardId: record.id});
      } else if (kind === 'photo' && !record.deleted) {
        navigation.navigate('PhotoViewer', {photoId: record.id});
      } else {
        setOpenEntryId(id);
      }
    },
    [navigation],
  );

  return (
    <SignedInLayout
      title="Sync status"
      subtitle={
        lastSyncedAt
          ? `Last synced ${formatDayAndTime(lastSyncedAt)}`
          : 'Not synced yet'
      }>
      <ScreenList
        sections={sections}
        getKey={entry => entry.id}
        renderRow={entry => <EntryRow entry={entry} onOpen={openEntry} />}
        band={
          <SyncSummaryBand
            pendingCount={pendingEntries.length}
            failedCount={failedEntries.length}
          />
        }
        header={
          notices.length > 0 && (
            <Panel
              title="What changed"
              action={
                <TextButton
                  label="Dismiss"
                  onPress={() => dispatch(dismissNotices())}
                />
              }>
              {notices.map((notice, index) => (
                <Banner key={index} tone="warning" message={notice} />
              ))}
            </Panel>
          )
        }
        emptyState={
          !hasDrafts && (
            <EmptyState
              icon="check-all"
              title="Nothing to upload"
              message="Cards and photos that you save without signal wait here."
            />
          )
        }
        footer={hasDrafts && <ReadOnlyDraftsPanel {...drafts} />}
      />
      {failedEntries.length + pendingEntries.length > 0 && <RetryBar />}
      {openedEntry && (
        <EntryDialog
          entry={openedEntry}
          onDismiss={() => setOpenEntryId(null)}
        />
      )}
    </SignedInLayout>
  );
};
