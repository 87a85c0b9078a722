import {
  readDocumentIds,
  refreshDirectory,
  server,
  setUpDirectorySuite,
} from './support/directorySuite';

setUpDirectorySuite();

it('is deployed as a daily function with its secret and a 1,800 s timeout', () => {
  expect(refreshDirectory.__endpoint).toMatchObject({
    scheduleTrigger: {schedule: expect.stringMatching(/^every day /)},
    secretEnvironmentVariables: [{key: 'TBA_API_KEY'}],
    timeoutSeconds: 1800,
  });
});

it('imports from TBA_BASE_URL with TBA_API_KEY', async () => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    TBA_BASE_URL: server.getBaseUrl(),
    TBA_API_KEY: 'configured-key',
  });

  await refreshDirectory.run({scheduleTime: new Date().toISOString()});

  expect(await readDocumentIds('events')).toEqual(['2026lake']);
  expect(server.requests.at(-1)).toMatchObject({
    path: '/team/frc34/social_media',
    apiKey: 'configured-key',
  });
});
