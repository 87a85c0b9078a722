import type {IconName} from '../../../components/Icon';
import type {Photo, PhotoTag} from '../../../domain/photo';
import type {PhotoFileFailure} from '../../../hooks/usePhotoFile';
import {joinDetails} from '../../../utils/text';

export const TAG_LABELS: Record<PhotoTag, string> = {
  robot: 'Robot',
  team: 'Team',
};

export const formatPhotoTitle = ({tag}: Photo) => `${TAG_LABELS[tag]} photo`;

/** For screen readers: "Robot photo · swerve". */
export const formatPhotoLabel = (photo: Photo) =>
  joinDetails(formatPhotoTitle(photo), photo.caption);

interface FailureDescription {
  icon: IconName;
  /** Short enough for a thumbnail. */
  label: string;
  message: string;
  canRetry: boolean;
}

export const FILE_FAILURES: Record<PhotoFileFailure, FailureDescription> = {
  offline: {
    icon: 'cloud-off-outline',
    label: 'Offline',
    message: "This photo downloads when you're back online.",
    canRetry: true,
  },
  missing: {
    icon: 'image-off-outline',
    label: 'Missing',
    message: 'The image is no longer on this phone. Take a new photo.',
    canRetry: false,
  },
  storageFull: {
    icon: 'harddisk-remove',
    label: 'No space',
    message: 'Free up some storage on this phone to download this photo.',
    canRetry: true,
  },
  unreadable: {
    icon: 'image-broken-variant',
    label: 'Damaged',
    message: "This image is damaged and can't be shown. Take a new photo.",
    canRetry: false,
  },
  failed: {
    icon: 'cloud-alert-outline',
    label: 'Not loaded',
    message: "Couldn't download this photo.",
    canRetry: true,
  },
};
