import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import noop from 'lodash/noop';

import type {Haptics} from '../deviceServices';

// Feedback is optional, so a phone that cannot vibrate is not an error.
export const haptics: Haptics = {
  playSelection: () => {
    selectionAsync().catch(noop);
  },
  playSuccess: () => {
    notificationAsync(NotificationFeedbackType.Success).catch(noop);
  },
  playError: () => {
    notificationAsync(NotificationFeedbackType.Error).catch(noop);
  },
};
