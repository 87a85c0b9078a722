import {WriteBatch} from 'firebase-admin/firestore';

import {createTbaEvent, createTbaTeam} from '../../support/tbaFixtures';
import {
  readDocument,
  readDocumentIds,
  readStatus,
  runImport,
  server,
  setUpDirectorySuite,
} from './support/directorySuite';
import {API_KEY, createErrorHandler} from './support/tbaServer';

setUpDirectorySuite();

// `updateTime` cannot show a rewrite: Firestore keeps it for identical data.
const collectWrittenPaths = async operation => {
  const setSpy = jest.spyOn(WriteBatch.prototype, 'set');
  await operation();
  return setSpy.mock.calls.map(([reference]) => reference.path).sort();
};

describe('first import', () => {
  it('stores an event with its sorted team numbers', async () => {
    await runImport();

    expect(await readDocument('events/2026lake')).toEqual({
      key: '2026lake',
      name: 'Lakeside Regional',
      city: 'Duluth',
      region: 'MN',
      country: 'USA',
      startDate: '2026-04-08',
      endDate: '2026-04-11',
      season: 2026,
      teamNumbers: [12, 34],
      updatedAt: expect.any(Number),
    });
  });

  it('stores an event that has no teams yet', async () => {
    server.setRoute('/event/2026lake/teams/keys', []);

    await runImport();

    expect((await readDocument('events/2026lake')).teamNumbers).toEqual([]);
  });

  it('stores a team', async () => {
    await runImport();

    expect(await readDocument('teams/12')).toEqual({
      number: 12,
      name: 'Gear Foxes',
      city: 'Thunder Bay',
      region: 'Ontario',
      country: 'Canada',
      socialLinks: [],
    });
  });
});

describe('requests', () => {
  it('sends apiKey with every request', async () => {
    await runImport();

    expect(new Set(server.requests.map(({apiKey}) => apiKey))).toEqual(
      new Set([API_KEY]),
    );
  });

  it('sends one request at a time', async () => {
    await runImport();

    expect(
      Math.max(...server.requests.map(request => request.openRequestCount)),
    ).toBe(1);
  });

  it('accepts a baseUrl with a trailing slash', async () => {
    await runImport({baseUrl: `${server.getBaseUrl()}/`});

    expect(server.getRequestPaths()[0]).toBe('/status');
  });

  it('reads past an empty page, up to max_team_page', async () => {
    server.setRoute('/status', {current_season: 2026, max_team_page: 2});
    server.setRoute('/teams/2026/2', [createTbaTeam(1000)]);
    server.setRoute('/teams/2026/3', [createTbaTeam(1500)]);

    await runImport();

    expect(await readDocumentIds('teams')).toEqual(['1000', '12', '34']);
  });
});

describe('later import', () => {
  const profiles = [
    {type: 'github-profile', foreign_key: 'foxes'},
    {type: 'twitter-profile', foreign_key: 'foxes'},
  ];
  const changes = [
    ['events/2026lake', '/events/2026', [createTbaEvent({name: 'Lake Open'})]],
    ['events/2026lake', '/event/2026lake/teams/keys', ['frc12']],
    [
      'teams/34',
      '/teams/2026/0',
      [createTbaTeam(12), createTbaTeam(34, {city: 'Ottawa'})],
    ],
    ['teams/12', '/team/frc12/social_media', []],
  ];

  beforeEach(async () => {
    server.setRoute('/team/frc12/social_media', profiles);
    await runImport();
  });

  it('writes nothing when the responses are unchanged', async () => {
    expect(await collectWrittenPaths(runImport)).toEqual([]);
  });

  it('writes nothing when the responses are only reordered', async () => {
    server.setRoute('/event/2026lake/teams/keys', ['frc12', 'frc34']);
    server.setRoute('/team/frc12/social_media', profiles.toReversed());

    expect(await collectWrittenPaths(runImport)).toEqual([]);
  });

  it.each(changes)(
    'writes only %s and the status when %s changes',
    async (documentPath, requestPath, body) => {
      server.setRoute(requestPath, body);

      expect(await collectWrittenPaths(runImport)).toEqual([
        'directory/status',
        documentPath,
      ]);
    },
  );

  it.each(changes)(
    'advances status.updatedAt when %s changes through %s',
    async (_documentPath, requestPath, body) => {
      const {updatedAt} = await readStatus();
      server.setRoute(requestPath, body);

      await runImport();

      expect((await readStatus()).updatedAt).toBeGreaterThan(updatedAt);
    },
  );

  it('advances status.updatedAt when the run fails after a change', async () => {
    const {updatedAt} = await readStatus();
    server.setRoute('/teams/2026/0', [createTbaTeam(56)]);
    server.setRoute('/teams/2026/1', createErrorHandler(401));

    await expect(runImport()).rejects.toThrow('HTTP 401');

    expect((await readStatus()).updatedAt).toBeGreaterThan(updatedAt);
  });

  it('removes a withdrawn team from its event', async () => {
    server.setRoute('/event/2026lake/teams/keys', ['frc34']);

    await runImport();

    expect((await readDocument('events/2026lake')).teamNumbers).toEqual([34]);
  });
});

describe('new season', () => {
  beforeEach(async () => {
    await runImport();
    server.setRoute('/status', {current_season: 2040, max_team_page: 0});
  });

  it('keeps the events and teams of earlier seasons', async () => {
    server.setRoute('/events/2040', [
      createTbaEvent({key: '2040lake', year: 2040}),
    ]);
    server.setRoute('/teams/2040/0', [createTbaTeam(56)]);

    await runImport();

    expect(await readDocumentIds('events')).toEqual(['2026lake', '2040lake']);
    expect(await readDocumentIds('teams')).toEqual(['12', '34', '56']);
  });

  it('lists the season from /status after the earlier seasons', async () => {
    await runImport();

    expect(await readStatus()).toMatchObject({
      currentSeason: 2040,
      seasons: [2026, 2040],
    });
  });

  it('keeps status.updatedAt while no event or team changes', async () => {
    const {updatedAt} = await readStatus();

    await runImport();

    expect((await readStatus()).updatedAt).toBe(updatedAt);
  });
});
