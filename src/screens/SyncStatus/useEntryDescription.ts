import type {IconName} from '../../components/Icon';
import {getActiveFields} from '../../domain/fieldTemplate';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectEvent} from '../../store/directory/directory.selectors';
import type {QueueEntry} from '../../store/syncQueue/queueEntry';
import {joinDetails} from '../../utils/text';

interface EntryDescription {
  icon: IconName;
  title: string;
  detail?: string;
}

/** `eventName` names the event of a follow. */
const describeEntry = (
  {kind, record}: QueueEntry,
  eventName?: string,
): EntryDescription => {
  switch (kind) {
    case 'card':
      return {
        icon: 'clipboard-text-outline',
        title: `${record.deleted ? 'Deleted card' : 'Card'} · Team ${record.teamNumber}`,
      };
    case 'photo':
      return {
        icon: 'camera-outline',
        title: `${record.deleted ? 'Deleted photo' : 'Photo'} · Team ${record.teamNumber}`,
        detail: record.caption && `“${record.caption}”`,
      };
    case 'robotProfile':
      return {
        icon: 'robot-industrial-outline',
        title: `Robot · Team ${record.teamNumber}`,
        detail: joinDetails(record.drivetrain, record.notes),
      };
    case 'follow':
      return {
        icon: 'star-outline',
        title: record.followed ? 'Followed event' : 'Unfollowed event',
        detail: eventName,
      };
    case 'teamColors':
      return {
        icon: 'palette-outline',
        title: 'Team colours',
        detail: `${record.primaryColor} and ${record.accentColor}`,
      };
    case 'template':
      return {
        icon: 'format-list-checks',
        title: 'Card fields',
        detail: getActiveFields(record.fields)
          .map(field => field.label)
          .join(', '),
      };
  }
};

export const useEntryDescription = (entry: QueueEntry) => {
  const eventName = useAppSelector(state =>
    entry.kind === 'follow'
      ? selectEvent(state, entry.record.eventKey)?.name
      : undefined,
  );
  return describeEntry(entry, eventName);
};
