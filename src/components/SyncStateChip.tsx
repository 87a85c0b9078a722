import type {SyncState} from '../domain/workspaceRecord';
import {StatusChip, type StatusChipProps} from './StatusChip';

const SYNC_STATE_CHIPS: Record<SyncState, StatusChipProps> = {
  draft: {label: 'Draft', icon: 'pencil-outline', tone: 'neutral'},
  pending: {label: 'Pending', icon: 'clock-outline', tone: 'warning'},
  synced: {label: 'Synced', icon: 'check', tone: 'success'},
  failed: {label: 'Failed', icon: 'alert-circle-outline', tone: 'error'},
};

interface Props {
  syncState: SyncState;
}

export const SyncStateChip = ({syncState}: Props) => (
  <StatusChip {...SYNC_STATE_CHIPS[syncState]} />
);
