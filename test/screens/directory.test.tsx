import {fireEvent, screen} from '@testing-library/react-native';
import {Linking, RefreshControl} from 'react-native';

import {resetRequest, stallRequest} from '../fakes/fakeNetwork';
import {createFakeServer} from '../fakes/fakeServer';
import {createFakeServices} from '../fakes/fakeServices';
import {
  ADMIN,
  createCard,
  createEvent,
  createPhoto,
  createTeam,
  SCOUT,
} from '../fakes/records';
import {
  advanceTime,
  applyChange,
  enterText,
  openEvent,
  openTeamProfile,
  pressControl,
  renderApp,
  restartApp,
} from './support/renderApp';

const MONTREAL_EVENT = createEvent({
  key: '2027qc',
  name: 'Festival de Robotique',
  city: 'Montréal',
});

const pullToRefresh = async () => {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
};

let server;
let services;

beforeEach(() => {
  server = createFakeServer();
  services = createFakeServices(server, SCOUT);
});

describe('Events', () => {
  it('shows a loading state during the first download', async () => {
    services.network.intercept('getEvents', stallRequest);
    await renderApp(services);

    expect(screen.getByText('Downloading the season…')).toBeVisible();
  });

  it('shows the empty state when the first download fails', async () => {
    services.network.intercept('getEvents', resetRequest);
    await renderApp(services);

    expect(
      screen.getByText(
        'No events cached — connect once to download the season.',
      ),
    ).toBeVisible();
  });

  it('searches by city', async () => {
    server.directory.events.push(MONTREAL_EVENT);
    await renderApp(services);
    await enterText('Search name or city', 'montreal');

    expect(screen.getByText('Festival de Robotique')).toBeVisible();
    expect(screen.queryByText('Harbor City Regional')).toBeNull();
  });

  it('reloads the directory on pull-to-refresh', async () => {
    await renderApp(services);
    server.directory.events.push(MONTREAL_EVENT);
    await pullToRefresh();

    expect(screen.getByText('Festival de Robotique')).toBeVisible();
  });

  it('keeps the cache when a refresh fails', async () => {
    await renderApp(services);
    services.network.intercept('getEvents', resetRequest);
    await pullToRefresh();

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByText('Harbor City Regional')).toBeVisible();
  });

  it('downloads an earlier season when it is selected', async () => {
    server.directory.status.seasons.push(2026);
    server.directory.events.push({...MONTREAL_EVENT, season: 2026});
    await renderApp(services);
    await pressControl('Season 2027');
    await pressControl('2026', 'radio');

    expect(screen.getByText('Festival de Robotique')).toBeVisible();
  });

  it('shows "Ready offline" once a followed event has its teams', async () => {
    await renderApp(services);
    await pressControl('Follow Harbor City Regional', 'switch');

    expect(screen.getByText('Ready offline')).toBeVisible();
  });
});

describe('Event detail', () => {
  it('lists the teams of an opened event after an offline restart', async () => {
    await renderApp(services);
    await openEvent();
    await applyChange(() => services.network.setOnline(false));
    await restartApp(services);
    await openEvent();

    expect(screen.getByText('Gear Hawks')).toBeVisible();
  });

  it('lists teams by number when their names were never downloaded', async () => {
    await renderApp(services);
    await applyChange(() => services.network.setOnline(false));
    await openEvent();

    expect(screen.getByText('Team 618')).toBeVisible();
  });

  describe('with a card for team 254 and a photo of unlisted team 9971', () => {
    beforeEach(async () => {
      server.cards.put(createCard());
      server.photos.put(createPhoto({teamNumber: 9971}));
      await renderApp(services);
      await openEvent();
    });

    it('shows how many teams have a card', () => {
      expect(screen.getByLabelText('1 of 3 teams scouted')).toBeVisible();
    });

    it('has a row for the unlisted team', () => {
      expect(
        screen.getByLabelText('Team 9971, 0 cards, 1 photo'),
      ).toBeVisible();
    });

    it('filters to the teams without a card', async () => {
      await pressControl('Not scouted', 'checkbox');

      expect(screen.queryByText('Blue Comets')).toBeNull();
      expect(screen.getByText('Gear Hawks')).toBeVisible();
    });

    it('offers to scout a number that only resembles a listed one', async () => {
      await enterText('Number or name', '25');
      await pressControl('Scout team 25');

      expect(screen.getByRole('heading', {name: 'Team 25'})).toBeVisible();
    });

    it.each(['0', '100000', '254'])(
      'does not offer to scout %s',
      async query => {
        await enterText('Number or name', query);

        expect(screen.queryByText(/^Scout team/)).toBeNull();
      },
    );
  });
});

describe('Team profile', () => {
  const openProfileWithWebsite = async url => {
    server.directory.teams[0] = createTeam({
      socialLinks: [{kind: 'website', url}],
    });
    await renderApp(services);
    await openTeamProfile();
  };

  it('opens a social link externally', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await openProfileWithWebsite('https://comets.example/');
    await pressControl('Website', 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('https://comets.example/');
  });

  it('omits a link that is not http or https', async () => {
    await openProfileWithWebsite('tel:5550100');

    expect(screen.queryByLabelText('Website')).toBeNull();
  });

  it.each([
    ['tells a scout to ask an admin', SCOUT, /Ask an admin to publish/],
    ['takes an admin to Field builder', ADMIN, 'No fields yet'],
  ])(
    '%s when no template is published',
    async (_behaviour, account, expectedText) => {
      await renderApp(createFakeServices(server, account));
      await openTeamProfile();
      await pressControl('New scout card');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
