import {createTbaEvent, createTbaTeam} from '../../support/tbaFixtures';
import {
  logger,
  readDocument,
  readDocumentIds,
  readStatus,
  runImport,
  server,
  setUpDirectorySuite,
} from './support/directorySuite';
import {createErrorHandler} from './support/tbaServer';

const ATTENDANCE_PATH = '/event/2026lake/teams/keys';
const LIST_PATHS = [
  '/teams/2026/0',
  '/events/2026',
  ATTENDANCE_PATH,
  '/team/frc12/social_media',
];

setUpDirectorySuite();

const readAttendance = async () =>
  (await readDocument('events/2026lake')).teamNumbers;

describe('fatal errors', () => {
  it.each(['/status', ...LIST_PATHS])(
    'sends no request after HTTP 401 from %s',
    async path => {
      server.setRoute(path, createErrorHandler(401));

      await expect(runImport()).rejects.toThrow(`GET ${path} failed: HTTP 401`);

      const paths = server.getRequestPaths();
      expect(paths.slice(paths.indexOf(path))).toEqual([path]);
    },
  );

  it('rejects without a write when /status has no season', async () => {
    server.setRoute('/status', {max_team_page: 1});

    await expect(runImport()).rejects.toThrow('current_season');

    expect(await readStatus()).toBeUndefined();
  });
});

describe('retries', () => {
  it.each([
    ['HTTP 429', createErrorHandler(429)],
    ['HTTP 500', createErrorHandler(500)],
    ['a connection reset', response => response.destroy()],
  ])('repeats a request after %s', async (_description, handler) => {
    server.setRoute(ATTENDANCE_PATH, handler, ['frc12']);

    await runImport();

    expect(await readAttendance()).toEqual([12]);
  });

  it('repeats a request whose response times out', async () => {
    const createTimeoutSignal = AbortSignal.timeout.bind(AbortSignal);
    jest
      .spyOn(AbortSignal, 'timeout')
      .mockImplementation(() => createTimeoutSignal(500));
    server.setRoute(ATTENDANCE_PATH, response => response.write('['), [
      'frc34',
    ]);

    await runImport();

    expect(await readAttendance()).toEqual([34]);
  });

  it.each([
    [503, 4],
    [404, 1],
  ])(
    'abandons a request with HTTP %d at attempt %d',
    async (statusCode, attemptCount) => {
      server.setRoute(ATTENDANCE_PATH, createErrorHandler(statusCode));

      await runImport();

      expect(server.getRequestPaths(ATTENDANCE_PATH)).toHaveLength(
        attemptCount,
      );
    },
  );
});

describe('failed requests', () => {
  it.each([
    ['an error', createErrorHandler(404)],
    ['not JSON', createErrorHandler(200)],
    ['not an array', {Error: 'Unknown event'}],
    ['null', null],
    ['an empty list', []],
  ])(
    'keeps the stored attendance when the response is %s',
    async (_description, reply) => {
      await runImport();
      server.setRoute(ATTENDANCE_PATH, reply);

      await runImport();

      expect(await readAttendance()).toEqual([12, 34]);
    },
  );

  it.each([
    ['events/2026lake', '/events/2026'],
    ['teams/12', '/teams/2026/0'],
  ])('keeps %s when %s fails', async (documentPath, requestPath) => {
    await runImport();
    const expectedDocument = await readDocument(documentPath);
    server.setRoute(requestPath, createErrorHandler(404));

    await runImport();

    expect(await readDocument(documentPath)).toEqual(expectedDocument);
  });

  it.each(LIST_PATHS)('completes the run when %s fails', async path => {
    server.setRoute(path, createErrorHandler(404));
    server.setRoute('/teams/2026/1', [createTbaTeam(500)]);
    server.setRoute('/team/frc500/social_media', [
      {type: 'github-profile', foreign_key: 'owls'},
    ]);

    await runImport();

    expect((await readDocument('teams/500')).socialLinks).toHaveLength(1);
  });

  it('logs the path and the reason', async () => {
    server.setRoute(ATTENDANCE_PATH, createErrorHandler(404));

    await runImport();

    expect(logger.warn).toHaveBeenCalledWith(
      'Skipped a failed directory request',
      {
        path: ATTENDANCE_PATH,
        reason: expect.stringContaining('HTTP 404'),
      },
    );
  });
});

describe('malformed records', () => {
  it('imports the records after a malformed one', async () => {
    server.setRoute('/teams/2026/0', [
      null,
      'frc1',
      createTbaTeam(-1),
      createTbaTeam(34),
    ]);

    await runImport();

    expect(await readDocumentIds('teams')).toEqual(['34']);
  });

  it('keeps the stored copy of a malformed record', async () => {
    await runImport();
    server.setRoute('/teams/2026/0', [createTbaTeam(12, {nickname: 7})]);

    await runImport();

    expect((await readDocument('teams/12')).name).toBe('Gear Foxes');
  });

  it('removes no team from an event whose list has a malformed key', async () => {
    await runImport();
    server.setRoute(ATTENDANCE_PATH, ['frc12', 'frc34?', 'frc56']);

    await runImport();

    expect(await readAttendance()).toEqual([12, 34, 56]);
  });

  it.each([
    ['2026lake', '/events/2026', createTbaEvent({start_date: 'April'})],
    ['frc12', '/teams/2026/0', createTbaTeam(12, {city: {}})],
    ['frc12B', ATTENDANCE_PATH, 'frc12B'],
  ])('logs the key %s of a record from %s', async (key, path, record) => {
    server.setRoute(path, [record]);

    await runImport();

    expect(logger.warn.mock.calls).toEqual([
      [
        'Skipped a malformed directory record',
        expect.objectContaining({key, path}),
      ],
    ]);
  });

  it('builds no path from an event key with a slash', async () => {
    server.setRoute('/events/2026', [
      createTbaEvent({key: '2026lake/rounds/1'}),
    ]);

    await runImport();

    expect(await readDocumentIds('events')).toEqual([]);
    expect(server.getRequestPaths('/event/')).toEqual([]);
  });
});
