import {screen, within} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {createFakeServer} from '../../fakes/fakeServer';
import {createCard, createEvent, createField, SCOUT} from '../../fakes/records';
import {openEvent, pressControl, startApp} from './renderApp';

// The table mounts columns by the window's width and font scale.
Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});

export const POINTS = createField({id: 'points', label: 'Auto points'});
export const CLIMB = createField({
  id: 'climb',
  label: 'Can climb',
  type: 'boolean',
});
export const PICKUP = createField({
  id: 'pickup',
  label: 'Pickup',
  type: 'multi',
  options: [
    'Ground',
    'Chute',
    'Handed over by the human player at the far loading station',
  ],
});

const createCards = () => [
  createCard({values: {points: 10, climb: true, pickup: ['Chute']}}),
  createCard({values: {points: 20, climb: false, pickup: ['Ground']}}),
  createCard({teamNumber: 618, values: {points: 18}}),
];

export const openCompiledView = async () => {
  await openEvent();
  await pressControl('Compiled', 'tab');
};

export const startOnCompiledView = async ({
  fields = [POINTS, CLIMB, PICKUP],
  cards = createCards(),
  event = createEvent(),
  account = SCOUT,
} = {}) => {
  const server = createFakeServer();
  server.directory.events = [event];
  if (fields.length > 0) {
    server.publishTemplate(fields);
  }
  server.cards.put(...cards);
  const app = await startApp({server, account});
  await openCompiledView();
  return app;
};

export const getRow = (teamNumber: number) =>
  screen.getByTestId(`compiled-row-${teamNumber}`);

export const getRowTexts = (teamNumber: number) =>
  within(getRow(teamNumber))
    .getAllByText(/./)
    .map(text =>
      text.children.filter(child => typeof child === 'string').join(''),
    );
