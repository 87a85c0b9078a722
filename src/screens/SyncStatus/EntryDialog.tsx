import {AppDialog} from '../../components/AppDialog';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import type {QueueEntry} from '../../store/syncQueue/queueEntry';
import {FailedEntryActions} from '../shared/FailedEntryActions';
import {useEntryDescription} from './useEntryDescription';

interface Props {
  entry: QueueEntry;
  onDismiss: () => void;
}

/** Shows an entry that has no screen of its own. */
export const EntryDialog = ({entry, onDismiss}: Props) => {
  const {title, detail} = useEntryDescription(entry);
  return (
    <AppDialog title={title} onDismiss={onDismiss}>
      {detail ? <AppText selectable>{detail}</AppText> : null}
      {entry.syncState === 'failed' ? (
        <FailedEntryActions entry={entry} onDiscard={onDismiss} />
      ) : (
        <AppText variant="secondary">
          Saved on this phone, and waiting to upload.
        </AppText>
      )}
      <Button label="Close" variant="outlined" onPress={onDismiss} />
    </AppDialog>
  );
};
