import {fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times';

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
  getRow,
  getRowTexts,
  openCompiledView,
  PICKUP,
  POINTS,
  startOnCompiledView,
} from './support/compiled';
import {applyChange, pressControl, renderApp} from './support/renderApp';

const getFirstTeamNumber = () => {
  const [firstRow] = screen.getAllByTestId(/^compiled-row-/);
  return Number(firstRow.props.testID.replace('compiled-row-', ''));
};

const sortByPoints = async (option: string) => {
  await pressControl(/^Sort by Auto points/);
  await pressControl(option, 'radio');
};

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
