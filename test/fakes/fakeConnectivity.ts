import {EventEmitter} from 'node:events';

import type {Connectivity} from '../../src/services/deviceServices';

export const createFakeConnectivity = () => {
  const emitter = new EventEmitter().setMaxListeners(0);
  let isOnline = true;

  const connectivity: Connectivity = {
    subscribe: listener => {
      listener(isOnline);
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
  };

  return {
    connectivity,
    isOnline: () => isOnline,
    setOnline: (value: boolean) => {
      isOnline = value;
      emitter.emit('change', value);
    },
  };
};
