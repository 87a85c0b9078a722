import {screen} from '@testing-library/react-native';

import {ServiceError} from '../../src/services/serviceError';
import {rejectRequest, resetRequest, stallRequest} from '../fakes/fakeNetwork';
import {ADMIN, createCard, SCOUT, SECOND_SCOUT} from '../fakes/records';
import {
  archiveField,
  startAtTeamProfile,
  startNewCard,
} from './support/cardEditor';
import {applyChange, enterText, pressControl} from './support/renderApp';

const openScoutCard = async (account, overrides = {}) => {
  const card = createCard({
    authorId: SCOUT.id,
    values: {points: 10, climb: true},
    ...overrides,
  });
  const app = await startAtTeamProfile({account, cards: [card]});
  await pressControl(/Auto points 10/);
  return {...app, card};
};

const editPoints = async text => {
  await pressControl('Edit card');
  await enterText('Auto points', text);
  await pressControl('Save');
};

describe('a saved card', () => {
  it('is read-only for another scout', async () => {
    await openScoutCard(SECOND_SCOUT);

    expect(screen.getByText('Sam Scout')).toBeVisible();
    expect(screen.queryByText('Edit card')).toBeNull();
  });

  it('credits an author who has left to "Former member"', async () => {
    await openScoutCard(SCOUT, {authorId: 'removed-user'});

    expect(screen.getByText('Former member')).toBeVisible();
  });

  it.each([SCOUT, ADMIN])(
    'keeps its author when $id edits it',
    async account => {
      const {server} = await openScoutCard(account);
      await editPoints('20');

      expect(server.cards.list()).toMatchObject([
        {authorId: SCOUT.id, values: {points: 20}},
      ]);
    },
  );

  it.each([SCOUT, ADMIN])(
    'becomes a tombstone when $id deletes it',
    async account => {
      const {server} = await openScoutCard(account);
      await pressControl('Delete');
      await pressControl('Delete card');

      expect(server.cards.list()).toMatchObject([{deleted: true}]);
    },
  );

  it('is not uploaded again when saved without a change', async () => {
    const {server, card} = await openScoutCard(SCOUT);
    await pressControl('Edit card');
    await pressControl('Save');

    expect(server.cards.list()).toEqual([card]);
  });

  it.each([
    ['changed', {values: {points: 40}}],
    ['deleted', {deleted: true}],
  ])('warns in its editor once it was %s elsewhere', async (verb, changes) => {
    const {server, card} = await openScoutCard(SCOUT);
    await pressControl('Edit card');
    await applyChange(() =>
      server.cards.put({...card, ...changes, updatedAt: card.updatedAt + 1}),
    );

    expect(
      screen.getByText(`This card was ${verb} after you started.`, {
        exact: false,
      }),
    ).toBeVisible();
  });

  it('shows the answer of an archived field', async () => {
    const {server} = await openScoutCard(SCOUT);
    await applyChange(() => server.publishTemplate(archiveField('climb')));

    expect(screen.getByText('Can climb (archived)')).toBeVisible();
  });

  it('hides an archived field in the editor', async () => {
    const {server} = await openScoutCard(SCOUT);
    await applyChange(() => server.publishTemplate(archiveField('climb')));
    await pressControl('Edit card');

    expect(screen.queryByText('Can climb')).toBeNull();
  });

  it('keeps the answer of an archived field through an edit', async () => {
    const {server} = await openScoutCard(SCOUT);
    await applyChange(() => server.publishTemplate(archiveField('climb')));
    await editPoints('20');

    expect(server.cards.list()[0].values).toEqual({points: 20, climb: true});
  });
});

describe('Sync status', () => {
  const saveCardAndOpenStatus = async prepareNetwork => {
    const app = await startNewCard();
    await applyChange(() => prepareNetwork(app.services.network));
    await enterText('Auto points', '7');
    await pressControl('Save');
    await pressControl(/^Sync status/);
    return app;
  };

  it.each([
    ['offline', network => network.setOnline(false), '1 waiting'],
    [
      'unreachable',
      network => network.intercept('writeCards', resetRequest),
      /Next try at 10:14:05 AM/,
    ],
    [
      'uploading',
      network => network.intercept('writeCards', stallRequest),
      /0 of 1 uploaded/,
    ],
    ['up to date', () => {}, 'Up to date'],
  ])('describes the state %s', async (_state, prepareNetwork, expectedText) => {
    await saveCardAndOpenStatus(prepareNetwork);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('says when a newer edit replaced an offline edit', async () => {
    const {server, services, card} = await openScoutCard(SCOUT);
    await applyChange(() => services.network.setOnline(false));
    await editPoints('20');
    await applyChange(() =>
      server.cards.put({...card, updatedAt: Date.now() + 1000}),
    );
    await applyChange(() => services.network.setOnline(true));

    expect(
      screen.getByText(
        'A newer edit replaced your change to a card for team 254.',
      ),
    ).toBeOnTheScreen();
  });

  describe('with a rejected card', () => {
    let server;
    let services;

    beforeEach(async () => {
      const rejection = rejectRequest(
        new ServiceError('invalid-argument', 'HTTP 400'),
      );
      ({server, services} = await saveCardAndOpenStatus(network =>
        network.intercept('writeCards', rejection),
      ));
      services.network.clearInterceptors();
    });

    it('shows the reason', () => {
      expect(
        screen.getByText("The server didn't accept what was entered."),
      ).toBeVisible();
    });

    it('uploads it on Retry all', async () => {
      await pressControl('Retry all');

      expect(server.cards.list()).toHaveLength(1);
    });

    it('uploads it on its own Retry', async () => {
      await pressControl(/Card · Team 254/);
      await pressControl('Retry');

      expect(server.cards.list()).toHaveLength(1);
    });

    it('discards it after a confirmation', async () => {
      await pressControl(/Card · Team 254/);
      await pressControl('Discard');
      await pressControl('Discard change');

      expect(screen.getByText('Nothing to upload')).toBeVisible();
    });
  });
});
