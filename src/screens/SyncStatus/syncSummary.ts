import type {IconName} from '../../components/Icon';
import type {SyncPhase} from '../../store/syncStatus/syncStatus.selectors';
import {formatTimeWithSeconds} from '../../utils/dates';

interface SyncFigures {
  phase: SyncPhase;
  pendingCount: number;
  failedCount: number;
  uploadedCount: number;
  nextAttemptAt: number | null;
}

interface SyncSummary {
  icon: IconName;
  headline: string;
  message: string;
}

export const getSyncSummary = ({
  phase,
  pendingCount,
  failedCount,
  uploadedCount,
  nextAttemptAt,
}: SyncFigures): SyncSummary => {
  switch (phase) {
    case 'offline':
      return pendingCount > 0
        ? {
            icon: 'cloud-off-outline',
            headline: `${pendingCount} waiting`,
            message: `Saved on this phone. ${pendingCount === 1 ? 'It uploads' : 'They upload'} when you're back online.`,
          }
        : {
            icon: 'cloud-off-outline',
            headline: 'Offline',
            message:
              "Keep scouting. Your work uploads when you're back online.",
          };
    case 'unreachable':
      return {
        icon: 'cloud-alert-outline',
        headline: "Can't reach the server",
        message: `Your work is saved on this phone. ${nextAttemptAt ? `Next try at ${formatTimeWithSeconds(nextAttemptAt)}.` : 'Pitcard keeps trying.'}`,
      };
    case 'storageFull':
      return {
        icon: 'database-alert-outline',
        headline: 'Phone storage is full',
        message: 'Free up some space, so that Pitcard can save and sync again.',
      };
    case 'uploading':
      return {
        icon: 'cloud-upload-outline',
        headline: 'Uploading',
        message: `${uploadedCount} of ${uploadedCount + pendingCount} uploaded. You can keep scouting.`,
      };
    case 'connecting':
      return {
        icon: 'cloud-sync-outline',
        headline: 'Connecting',
        message: 'Your work is saved on this phone.',
      };
    case 'upToDate':
      return failedCount > 0
        ? {
            icon: 'cloud-alert-outline',
            headline: `${failedCount} not uploaded`,
            message:
              'Still saved on this phone. Open one to retry or discard it.',
          }
        : {
            icon: 'cloud-check-outline',
            headline: 'Up to date',
            message: 'Your team has everything you saved.',
          };
  }
};
