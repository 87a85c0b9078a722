import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../deviceServices';
import {redactError} from './redactError';

/**
 * The global handler that `getCrashlytics` installs uploads the message of an
 * uncaught error, and React Native's handler repeats it in the native crash.
 */
const installRedactingErrorHandler = () => {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    handleError(redactError(error), isFatal);
  });
};

export const createCrashReporter = (): CrashReporter => {
  const crashlytics = getCrashlytics();
  // Without collection nothing is uploaded, and LogBox needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    installRedactingErrorHandler();
  }

  // `recordError` writes to disk and ignores its own failures. The native SDK
  // uploads the reports on a later launch.
  return {
    reportUncaughtError: error => {
      recordError(crashlytics, redactError(error));
    },
    reportSyncFailure: ({operation, code}) => {
      // Crashlytics groups reports by the top frame, which the name becomes.
      const errorName = `SyncFailure: ${operation} (${code})`;
      recordError(crashlytics, new Error(errorName), errorName);
    },
  };
};
