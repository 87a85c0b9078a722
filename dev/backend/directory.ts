import {CURRENT_EVENT} from '../season/events';
import {createSeasonResponses} from '../season/seasonResponses';
import {
  DIRECTORY_API_KEY,
  startDirectoryServer,
} from '../servers/directoryServer';
import {firestore, importDirectory} from './admin';

const IMPORT_TIMEOUT_MS = 120_000;

/** Calls the scheduled function's handler, because the emulator runs no schedules. */
export const refreshDirectory = (baseUrl: string) =>
  importDirectory({
    baseUrl,
    apiKey: DIRECTORY_API_KEY,
    deadline: Date.now() + IMPORT_TIMEOUT_MS,
  });

/** Imports the fictional season, unless Firestore already holds it. */
export const ensureFictionalSeason = async () => {
  const storedEvent = await firestore.doc(`events/${CURRENT_EVENT.key}`).get();
  if (storedEvent.exists) {
    return;
  }
  // The stack's own directory server may be serving DIRECTORY_FIXTURE_PATH.
  const server = await startDirectoryServer(0, createSeasonResponses());
  try {
    await refreshDirectory(server.url);
  } finally {
    server.stop();
  }
};
