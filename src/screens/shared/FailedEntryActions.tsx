import {useState} from 'react';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {InlineError} from '../../components/InlineError';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {selectScoutTeamId} from '../../store/session/session.selectors';
import type {QueueEntry} from '../../store/syncQueue/queueEntry';
import {
  discardEntries,
  retryEntries,
} from '../../store/syncQueue/syncQueue.thunks';

interface Props {
  entry: QueueEntry;
  onDiscard?: () => void;
}

/** The reason why `entry` failed, with Discard and Retry. */
export const FailedEntryActions = ({entry, onDiscard}: Props) => {
  const dispatch = useAppDispatch();
  const canRetry =
    useAppSelector(selectScoutTeamId) === entry.record.scoutTeamId;
  const [isConfirming, setConfirming] = useState(false);

  const discardEntry = () => {
    onDiscard?.();
    dispatch(discardEntries([entry]));
  };

  return (
    <>
      <InlineError message={entry.syncError} />
      <AppText variant="secondary">
        {canRetry
          ? 'It stays on this phone until you discard it.'
          : 'It stays on this phone. Rejoin that team to upload it.'}
      </AppText>
      <ButtonRow>
        <Button
          label="Discard"
          variant="destructiveTonal"
          onPress={() => setConfirming(true)}
        />
        {canRetry && (
          <Button
            label="Retry"
            icon="refresh"
            variant="tonal"
            onPress={() => dispatch(retryEntries([entry.id]))}
          />
        )}
      </ButtonRow>
      {isConfirming && (
        <ConfirmDialog
          title="Discard this change?"
          message="It's only on this phone, so your team will never get it."
          confirmLabel="Discard change"
          onConfirm={discardEntry}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
};
