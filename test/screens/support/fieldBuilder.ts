import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {createFakeServer, type FakeServer} from '../../fakes/fakeServer';
import {ADMIN, createField} from '../../fakes/records';
import {enterText, pressControl, startApp} from './renderApp';

// Auto-scroll warns about a scroll view without a native tag, such as Jest's mock.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

export const POINTS = createField({
  id: 'points',
  required: true,
  min: 0,
  max: 50,
});
export const DRIVETRAIN = createField({
  id: 'drivetrain',
  label: 'Drivetrain',
  type: 'single',
  options: ['Swerve', 'Tank', 'Other'],
});

/** From Events. */
export const openBuilder = async () => {
  await pressControl('Profile');
  await pressControl(/^Field builder/);
};

/** Opens the builder as an admin. Unless `fields` is empty, it is version 1. */
export const startBuilder = async (fields = [POINTS, DRIVETRAIN]) => {
  const server = createFakeServer();
  if (fields.length > 0) {
    server.publishTemplate(fields);
  }
  const app = await startApp({server, account: ADMIN});
  await openBuilder();
  return app;
};

export const addCounter = async (label: string) => {
  await pressControl('Add field');
  await enterText('Label', label);
  await pressControl('Save field');
};

/** Presses Publish, and resolves with the fields of the server's latest version. */
export const publishFields = async (server: FakeServer) => {
  await pressControl('Publish');
  return server.templates.list().at(-1).fields;
};

export const getActiveLabels = () =>
  screen
    .queryAllByLabelText(/^Reorder /)
    .map(handle => handle.props['aria-label'].replace('Reorder ', ''));
