import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from '../../../src/services/device/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const collectNotifications = states => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(state => emitState(state));
  return listener.mock.calls.flat();
};

describe('connectivity', () => {
  it('disables the reachability probe', () => {
    createConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
  });

  it('ignores isInternetReachable', () => {
    expect(
      collectNotifications([{isConnected: true, isInternetReachable: false}]),
    ).toEqual([true]);
  });

  it('treats an unknown state as online', () => {
    expect(collectNotifications([{isConnected: null}])).toEqual([true]);
  });

  it('notifies of the first state, and then only of changes', () => {
    const states = [false, false, true, true, false].map(isConnected => ({
      isConnected,
    }));

    expect(collectNotifications(states)).toEqual([false, true, false]);
  });
});
