import type {Connectivity} from '../../../src/services/deviceServices';
import {SETTING_KEYS} from '../settingKeys';

const EVENT_TYPES = ['online', 'offline', 'storage'];

const isOnline = () =>
  navigator.onLine && localStorage.getItem(SETTING_KEYS.isOffline) !== 'true';

export const connectivity: Connectivity = {
  subscribe: listener => {
    let reportedState: boolean | undefined;
    const reportChange = () => {
      if (isOnline() !== reportedState) {
        reportedState = isOnline();
        listener(reportedState);
      }
    };
    EVENT_TYPES.forEach(type => window.addEventListener(type, reportChange));
    reportChange();
    return () =>
      EVENT_TYPES.forEach(type =>
        window.removeEventListener(type, reportChange),
      );
  },
};
