import {memo} from 'react';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {ListRow} from '../../components/ListRow';
import type {QueueEntry} from '../../store/syncQueue/queueEntry';
import {colors} from '../../theme/colors';
import {formatTimestamp} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {useEntryDescription} from './useEntryDescription';

interface Props {
  entry: QueueEntry;
  onOpen: (entry: QueueEntry) => void;
}

export const EntryRow = memo(({entry, onOpen}: Props) => {
  const {icon, title, detail} = useEntryDescription(entry);
  const rowProps = {
    title,
    leading: <IconCircle icon={icon} />,
    onPress: () => onOpen(entry),
  };

  if (entry.syncState === 'pending') {
    return (
      <ListRow
        {...rowProps}
        subtitle={joinDetails(
          `Saved ${formatTimestamp(entry.createdAt)}`,
          detail,
        )}
        syncState="pending"
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={<Icon name="chevron-right" color={colors.mutedIcon} />}>
      <AppText variant="secondary" color={colors.error}>
        {entry.syncError}
      </AppText>
    </ListRow>
  );
});
