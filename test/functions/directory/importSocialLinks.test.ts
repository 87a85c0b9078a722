import {createTbaTeam} from '../../support/tbaFixtures';
import {
  readDocument,
  readStatus,
  runImport,
  server,
  setUpDirectorySuite,
} from './support/directorySuite';
import {createErrorHandler} from './support/tbaServer';

const GITHUB_PROFILE = {type: 'github-profile', foreign_key: 'foxes'};
const GITHUB_LINK = {kind: 'github', url: 'https://github.com/foxes'};

setUpDirectorySuite();

const getProfilesPath = teamNumber => `/team/frc${teamNumber}/social_media`;

const readLinks = async () => (await readDocument('teams/12')).socialLinks;

const setWebsite = website =>
  server.setRoute('/teams/2026/0', [createTbaTeam(12, {website})]);

it('stores events, teams and the status before the first social link request', async () => {
  let documents;
  server.setRoute(getProfilesPath(12), async response => {
    documents = await Promise.all(
      ['events/2026lake', 'teams/34', 'directory/status'].map(readDocument),
    );
    response.end('[]');
  });

  await runImport();

  expect(documents).toMatchObject([
    {key: '2026lake'},
    {number: 34},
    {currentSeason: 2026},
  ]);
});

describe('team with a stored profile', () => {
  beforeEach(async () => {
    server.setRoute(getProfilesPath(12), [GITHUB_PROFILE]);
    await runImport();
  });

  it('lists the website first', async () => {
    setWebsite('http:///example.org');

    await runImport();

    expect(await readLinks()).toEqual([
      {kind: 'website', url: 'http://example.org/'},
      GITHUB_LINK,
    ]);
  });

  it('replaces only the website when the profiles are not requested', async () => {
    setWebsite('https://example.org/');
    await runImport();
    setWebsite('https://example.com/');

    await runImport({deadline: 0});

    expect(await readLinks()).toEqual([
      {kind: 'website', url: 'https://example.com/'},
      GITHUB_LINK,
    ]);
  });

  it('stores several links of one kind', async () => {
    server.setRoute(getProfilesPath(12), [
      GITHUB_PROFILE,
      {...GITHUB_PROFILE, foreign_key: 'kits'},
    ]);

    await runImport();

    expect(await readLinks()).toEqual([
      GITHUB_LINK,
      {kind: 'github', url: 'https://github.com/kits'},
    ]);
  });

  it('removes a profile that is no longer listed', async () => {
    server.setRoute(getProfilesPath(12), []);

    await runImport();

    expect(await readLinks()).toEqual([]);
  });

  it.each([
    ['a failed request', createErrorHandler(404)],
    ['a malformed profile', [{...GITHUB_PROFILE, foreign_key: null}]],
    ['a duplicate profile', [GITHUB_PROFILE, GITHUB_PROFILE]],
    ['an unknown type', [GITHUB_PROFILE, {type: 'avatar', foreign_key: 'a1'}]],
  ])('leaves the links unchanged after %s', async (_description, reply) => {
    server.setRoute(getProfilesPath(12), reply);

    await runImport();

    expect(await readLinks()).toEqual([GITHUB_LINK]);
  });
});

describe('deadline that passes during the request for the first team', () => {
  beforeEach(async () => {
    const deadline = Date.now() + 30_000;
    server.setRoute('/teams/2026/1', [createTbaTeam(500)]);
    server.setRoute(
      getProfilesPath(12),
      response => {
        jest.spyOn(Date, 'now').mockReturnValue(deadline);
        response.end(JSON.stringify([GITHUB_PROFILE]));
      },
      [GITHUB_PROFILE],
    );
    await runImport({deadline});
    jest.restoreAllMocks();
  });

  it('requests no further team', () => {
    expect(server.getRequestPaths('/team/')).toEqual([getProfilesPath(12)]);
  });

  it('stores the links that it has fetched', async () => {
    expect(await readLinks()).toEqual([GITHUB_LINK]);
  });

  it('resumes at the next team and wraps around', async () => {
    await runImport();

    expect(server.getRequestPaths('/team/')).toEqual(
      [34, 500, 12].map(getProfilesPath),
    );
  });

  it('resumes at a higher number when the next team is no longer listed', async () => {
    server.setRoute('/teams/2026/0', [createTbaTeam(12)]);

    await runImport();

    expect(server.getRequestPaths('/team/')).toEqual(
      [500, 12].map(getProfilesPath),
    );
  });

  it('keeps resumeTeamNumber when the next run fails', async () => {
    server.setRoute('/teams/2026/1', [createTbaTeam(501)]);
    server.setRoute('/events/2026', createErrorHandler(401));

    await expect(runImport()).rejects.toThrow('HTTP 401');

    expect((await readStatus()).resumeTeamNumber).toBe(34);
  });
});
