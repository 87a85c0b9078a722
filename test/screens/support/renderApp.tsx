import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {App} from '../../../App';
import {createFakeServer} from '../../fakes/fakeServer';
import {createFakeServices, type FakeServices} from '../../fakes/fakeServices';
import {SCOUT} from '../../fakes/records';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return {remove: () => appStateListeners.delete(listener)};
});

/** Advances the fake clock, and lets every promise and render finish. */
export const advanceTime = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs a change outside the app, on the server for instance, and lets the app react. */
export const applyChange = async (change: () => unknown) => {
  await act(async () => void change());
  await advanceTime();
};

export const setAppState = (status: AppStateStatus) =>
  applyChange(() =>
    [...appStateListeners].forEach(listener => listener(status)),
  );

export const renderApp = async (services: FakeServices) => {
  render(<App services={services} />);
  // The store opens, and then sync starts.
  await advanceTime();
  await advanceTime();
};

/** Starts the app again on the same device. */
export const restartApp = async (services: FakeServices) => {
  await advanceTime(100);
  screen.unmount();
  await advanceTime();
  await renderApp(services);
};

/** Renders the app on a new device. A null `account` starts signed out. */
export const startApp = async ({
  server = createFakeServer(),
  account = SCOUT,
} = {}) => {
  const services = createFakeServices(server, account);
  await renderApp(services);
  return {server, services};
};

export const pressControl = async (name: string | RegExp, role = 'button') => {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
};

export const enterText = async (label: string, text: string) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

/** From Events, opens the fake server's event. */
export const openEvent = () => pressControl(/^Harbor City Regional/);

/** From Events, opens team 254's profile. */
export const openTeamProfile = async () => {
  await openEvent();
  await pressControl(/Blue Comets/);
};
