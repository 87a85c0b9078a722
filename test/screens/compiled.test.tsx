import {fireEvent, screen, within} from '@testing-library/react-native';
import times from 'lodash/times';
import Papa from 'papaparse';
import {Dimensions} from 'react-native';

import * as compiledStats from '../../src/domain/compiledStats';
import * as tableText from '../../src/screens/Compiled/TableText';
import {ServiceError} from '../../src/services/serviceError';
import {rejectRequest} from '../fakes/fakeNetwork';
import {createFakeServer} from '../fakes/fakeServer';
import {createFakeServices} from '../fakes/fakeServices';
import {
  ADMIN,
  createCard,
  createEvent,
  createField,
  SCOUT,
} from '../fakes/records';
import {
  applyChange,
  enterText,
  openEvent,
  pressControl,
  renderApp,
  restartApp,
  startApp,
} from './support/renderApp';

const POINTS = createField({id: 'points', label: 'Auto points'});
const CLIMB = createField({id: 'climb', label: 'Can climb', type: 'boolean'});
const PICKUP = createField({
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

const openCompiledView = async () => {
  await openEvent();
  await pressControl('Compiled', 'tab');
};

const startOnCompiledView = async ({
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

const getRow = (teamNumber: number) =>
  screen.getByTestId(`compiled-row-${teamNumber}`);

const getRowTexts = (teamNumber: number) =>
  within(getRow(teamNumber))
    .getAllByText(/./)
    .map(text =>
      text.children.filter(child => typeof child === 'string').join(''),
    );

/** FlashList recycles its cells, so their order in the tree is not the order on screen. */
const getListIndex = element =>
  element.props.index ?? getListIndex(element.parent);

const getFirstTeamNumber = () =>
  [254, 618].find(teamNumber => getListIndex(getRow(teamNumber)) === 0);

const sortByPoints = async (option: string) => {
  await pressControl(/^Sort by Auto points/);
  await pressControl(option, 'radio');
};

const savePoints = async (points: number) => {
  await enterText('Auto points', String(points));
  await pressControl('Save');
  await pressControl('Back');
};

beforeAll(() =>
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}}),
);

describe('figures', () => {
  it('shows the card count and the statistics of each field type', async () => {
    await startOnCompiledView();

    expect(getRowTexts(254)).toEqual([
      '2',
      '15.0',
      'max 20',
      '50%',
      'Ground, Chute',
    ]);
  });

  it('shows a dash in every cell of a team without cards', async () => {
    await startOnCompiledView({cards: [createCard()]});

    expect(getRowTexts(618)).toEqual(['—', '—', '—', '—']);
  });

  it('shows the answer count when it differs from the card count', async () => {
    await startOnCompiledView({
      cards: [createCard({values: {points: 0}}), createCard()],
    });

    expect(getRow(254)).toHaveTextContent(/n=1\s0\.0/);
  });

  it('stays readable with a malformed card', async () => {
    await startOnCompiledView({
      cards: [createCard({values: null, templateId: 'unknown'})],
    });

    expect(getRowTexts(254)).toEqual(['1', '—', '—', '—']);
  });

  it('lists tied options that do not fit their cell in a dialog', async () => {
    await startOnCompiledView({
      cards: [createCard({values: {pickup: PICKUP.options}})],
    });

    await pressControl('Pickup: Show all 3 tied', 'link');

    expect(screen.getByText(PICKUP.options[2])).toBeOnTheScreen();
  });

  it('describes a row to screen readers, with the sorted field first', async () => {
    await startOnCompiledView();

    await pressControl(/^Sort by Can climb/);

    expect(screen.getByRole('button', {name: /^254/})).toHaveAccessibleName(
      '254 · Blue Comets, 2 cards. Can climb: 50% yes. Auto points: mean 15.0, max 20. Pickup: tie of Ground, Chute',
    );
  });

  it('opens Team profile from a row', async () => {
    await startOnCompiledView();

    await pressControl(/^618 · Gear Hawks/);

    expect(screen.getByRole('heading', {name: 'Team 618'})).toBeOnTheScreen();
  });

  it('mounts only the columns near the viewport', async () => {
    await startOnCompiledView({
      fields: times(100, index => createField({label: `Field ${index}`})),
    });
    expect(screen.queryByText('Field 20')).toBeNull();

    fireEvent.scroll(screen.getByTestId('compiled-table'), {
      nativeEvent: {contentOffset: {x: 2000}},
    });

    expect(screen.getByText('Field 20')).toBeOnTheScreen();
    expect(screen.queryByText('Field 0')).toBeNull();
  });
});

describe('sorting', () => {
  it('starts with the highest mean of the first number field', async () => {
    await startOnCompiledView();

    expect(getFirstTeamNumber()).toBe(618);
  });

  it('sorts by max, and emphasizes it', async () => {
    await startOnCompiledView({fields: [POINTS]});

    await sortByPoints('Highest max first');

    expect(getFirstTeamNumber()).toBe(254);
    expect(getRowTexts(254)).toEqual(['2', '20', 'mean 15.0']);
  });

  it('reverses the order on a second tap of a header', async () => {
    await startOnCompiledView();

    await pressControl('Sort by Cards');
    expect(getFirstTeamNumber()).toBe(254);
    await pressControl('Sort by Cards, sorted descending');

    expect(getFirstTeamNumber()).toBe(618);
  });
});

describe('live updates', () => {
  it("counts a teammate's card as it arrives", async () => {
    const {server} = await startOnCompiledView({fields: [POINTS]});

    await applyChange(() =>
      server.cards.put(createCard({values: {points: 45}})),
    );

    expect(getRowTexts(254)).toEqual(['3', '25.0', 'max 45']);
    expect(screen.getByText('4 cards · live')).toBeOnTheScreen();
  });

  it("recompiles and re-renders only the row of a new card's team", async () => {
    const compileSpy = jest.spyOn(compiledStats, 'compileTeamStats');
    const renderSpy = jest.spyOn(tableText, 'TableText');
    const {server} = await startOnCompiledView({fields: [POINTS]});
    compileSpy.mockClear();
    renderSpy.mockClear();

    await applyChange(() =>
      server.cards.put(createCard({values: {points: 30}})),
    );

    expect(compileSpy).toHaveBeenCalledTimes(1);
    const renderedTexts = renderSpy.mock.calls
      .flatMap(([props]) => props.children)
      .filter(Boolean);
    expect(renderedTexts).toEqual([254, 'Blue Comets', 3, '20.0', 'max 30']);
  });

  it('counts a card whose upload failed', async () => {
    const {services} = await startOnCompiledView({fields: [POINTS]});
    services.network.intercept(
      'writeCards',
      rejectRequest(new ServiceError('invalid-argument', 'Rejected')),
    );

    await pressControl(/^618/);
    await pressControl('New scout card');
    await savePoints(20);

    expect(getRowTexts(618)).toEqual(['2', '19.0', 'max 20']);
    expect(screen.getByText('1 card only on this phone')).toBeOnTheScreen();
  });

  it('removes the column of a field once it is archived', async () => {
    const {server} = await startOnCompiledView({fields: [POINTS, CLIMB]});

    await applyChange(() =>
      server.publishTemplate([{...POINTS, archived: true}, CLIMB]),
    );

    expect(getRowTexts(254)).toEqual(['2', '50%']);
  });
});

describe('offline', () => {
  let services;

  beforeEach(async () => {
    ({services} = await startOnCompiledView({fields: [POINTS]}));
    await applyChange(() => services.network.setOnline(false));
  });

  it('shows the figures and the last sync time after a restart', async () => {
    await restartApp(services);
    await openCompiledView();

    expect(getRowTexts(254)).toEqual(['2', '15.0', 'max 20']);
    expect(
      screen.getByText('3 cards · last synced 10:14 AM'),
    ).toBeOnTheScreen();
  });

  it('counts a pending card, and says that it is only on this phone', async () => {
    await pressControl(/^618/);
    await pressControl('New scout card');
    await savePoints(3);

    expect(getRowTexts(618)).toEqual(['2', '10.5', 'max 18']);
    expect(screen.getByText('1 card only on this phone')).toBeOnTheScreen();
  });

  it('counts a pending edit of a synced card once, with its new answer', async () => {
    await pressControl(/^254/);
    await pressControl(/Auto points 10/);
    await pressControl('Edit card');
    await savePoints(40);

    expect(getRowTexts(254)).toEqual(['2', '30.0', 'max 40']);
    expect(screen.getByText('1 change only on this phone')).toBeOnTheScreen();
  });

  it('stops counting a card whose deletion is pending', async () => {
    await pressControl(/^254/);
    await pressControl(/Auto points 20/);
    await pressControl('Delete');
    await pressControl('Delete card');
    await pressControl('Back');

    expect(getRowTexts(254)).toEqual(['1', '10.0', 'max 10']);
  });
});

describe('empty states', () => {
  it('tells a scout to ask an admin when no template is published', async () => {
    await startOnCompiledView({fields: [], cards: []});

    expect(screen.getByText(/^Ask an admin to publish/)).toBeOnTheScreen();
  });

  it('offers Field builder to an admin when no template is published', async () => {
    await startOnCompiledView({fields: [], cards: [], account: ADMIN});

    expect(
      screen.getByRole('button', {name: 'Open Field builder'}),
    ).toBeOnTheScreen();
  });

  it('says when the event has no teams', async () => {
    await startOnCompiledView({
      cards: [],
      event: createEvent({teamNumbers: []}),
    });

    expect(screen.getByText('No teams to compare yet')).toBeOnTheScreen();
  });

  it('says when the event has no cards', async () => {
    await startOnCompiledView({cards: [createCard({eventKey: 'other-event'})]});

    expect(screen.getByText('No cards at this event yet')).toBeOnTheScreen();
  });

  it.each([
    {isOnline: true, message: "Downloading your team's cards…"},
    {isOnline: false, message: "Your team's cards aren't on this phone"},
  ])(
    'shows $message before the first download',
    async ({isOnline, message}) => {
      const services = createFakeServices(createFakeServer(), SCOUT);
      services.scoutCards.subscribeToCards = () => () => {};
      await renderApp(services);
      await applyChange(() => services.network.setOnline(isOnline));

      await openCompiledView();

      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );
});

describe('export', () => {
  let shareCsvFile;

  const getSharedFile = () => {
    const [fileName, content] = shareCsvFile.mock.lastCall;
    return {fileName, rows: Papa.parse(content, {header: true}).data};
  };

  beforeEach(async () => {
    const {services} = await startOnCompiledView();
    shareCsvFile = services.sharing.shareCsvFile;
    await applyChange(() => services.network.setOnline(false));
    await pressControl('Export');
  });

  it('shares the table in its current order', async () => {
    await pressControl(/^Compiled table/);

    expect(getSharedFile()).toMatchObject({
      fileName: '2027-harbor-city-regional-table.csv',
      rows: [{Team: '618'}, {Team: '254'}],
    });
  });

  it("shares the cards with their authors' names, the user's own too", async () => {
    await pressControl(/^Scout cards/);

    expect(getSharedFile()).toMatchObject({
      fileName: '2027-harbor-city-regional-cards.csv',
      rows: times(3, () => ({Scout: SCOUT.displayName})),
    });
  });

  it('shows why sharing failed', async () => {
    shareCsvFile.mockRejectedValue(
      new ServiceError('aborted', 'No activity', {reason: 'shareFailed'}),
    );

    await pressControl(/^Compiled table/);

    expect(
      screen.getByText("Couldn't open the share sheet. Try again."),
    ).toBeOnTheScreen();
  });
});
