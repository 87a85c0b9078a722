import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

import {readConfiguration} from '../../../src/services/configuration';

jest.mock('expo/metro-config', () => ({getDefaultConfig: () => ({})}));

const VARIABLE_NAMES = Object.keys(
  parseEnv(readFileSync(require.resolve('../../../.env.example'), 'utf8')),
);

const loadMetroConfig = () =>
  jest.isolateModules(() => require('../../../metro.config'));

beforeEach(() => {
  for (const name of VARIABLE_NAMES) {
    process.env[name] = name.replace('EXPO_PUBLIC_', '').toLowerCase();
  }
});

describe('readConfiguration', () => {
  it('reads the variables that .env.example lists', () => {
    expect(readConfiguration()).toEqual({
      firebaseOptions: {
        apiKey: 'firebase_api_key',
        projectId: 'firebase_project_id',
        appId: 'firebase_app_id',
      },
      googleWebClientId: 'google_web_client_id',
    });
  });

  it.each(VARIABLE_NAMES)('names %s when it is missing', name => {
    delete process.env[name];

    expect(readConfiguration).toThrow(`${name} is not set`);
  });

  it('treats a blank value as missing', () => {
    process.env.EXPO_PUBLIC_FIREBASE_APP_ID = ' ';

    expect(readConfiguration).toThrow('EXPO_PUBLIC_FIREBASE_APP_ID is not set');
  });
});

describe('the release Metro configuration', () => {
  it('loads when every variable is set', () => {
    expect(loadMetroConfig).not.toThrow();
  });

  it.each(VARIABLE_NAMES)('names %s when it is empty', name => {
    process.env[name] = '';

    expect(loadMetroConfig).toThrow(`Missing in .env: ${name}.`);
  });
});
