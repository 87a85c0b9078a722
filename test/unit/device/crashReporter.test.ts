import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {createCrashReporter} from '../../../src/services/device/crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const error = new TypeError('Invalid name Ada');
const libraryHandler = jest.fn();
let globalHandler;

global.ErrorUtils = {
  getGlobalHandler: () => globalHandler,
  setGlobalHandler: handler => {
    globalHandler = handler;
  },
};

const startCrashReporter = ({isCrashlyticsCollectionEnabled = true} = {}) => {
  getCrashlytics.mockImplementation(() => {
    globalHandler = libraryHandler;
    return {isCrashlyticsCollectionEnabled};
  });
  return createCrashReporter();
};

beforeEach(() => {
  jest.resetAllMocks();
});

describe('crashReporter', () => {
  it("redacts an error before the library's global handler receives it", () => {
    startCrashReporter();
    globalHandler(error, true);

    expect(libraryHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });

  it('keeps the message when collection is disabled', () => {
    startCrashReporter({isCrashlyticsCollectionEnabled: false});
    globalHandler(error, true);

    expect(libraryHandler).toHaveBeenCalledWith(error, true);
  });

  it('redacts an error that the app reports', () => {
    startCrashReporter().reportUncaughtError(error);

    expect(recordError.mock.lastCall[1].message).toBe('TypeError');
  });

  it('reports a sync failure as its operation and code', () => {
    startCrashReporter().reportSyncFailure({
      operation: 'writeCards',
      code: 'not-found',
    });

    expect(recordError.mock.lastCall[1].message).toBe(
      'SyncFailure: writeCards (not-found)',
    );
  });
});
