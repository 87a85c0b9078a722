import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '../deviceServices';

export const createConnectivity = (): Connectivity => {
  // The default probe requests a third-party URL, which a venue's network may
  // block while Firebase is reachable.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe: listener => {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({isConnected}) => {
        // null means unknown, which must not suspend uploads.
        const isOnline = isConnected !== false;
        // NetInfo also emits when only the signal strength changes.
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
};
