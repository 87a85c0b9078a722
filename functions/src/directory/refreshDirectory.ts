import {defineSecret, defineString} from 'firebase-functions/params';
import {onSchedule} from 'firebase-functions/scheduler';

import {SECOND_MS} from '../common/durations';
import {importDirectory} from './importDirectory';

const TIMEOUT_SECONDS = 1800;
// Covers a request that times out on every attempt (64 s) and the last writes.
const DEADLINE_MARGIN_SECONDS = 120;

const tbaBaseUrl = defineString('TBA_BASE_URL', {
  default: 'https://www.thebluealliance.com/api/v3',
  description: 'Base URL of The Blue Alliance API v3',
});
const tbaApiKey = defineSecret('TBA_API_KEY');

export const refreshDirectory = onSchedule(
  {
    // Night in the Americas, where most events are held.
    schedule: 'every day 08:00',
    timeZone: 'Etc/UTC',
    timeoutSeconds: TIMEOUT_SECONDS,
    memory: '512MiB',
    secrets: [tbaApiKey],
  },
  () =>
    importDirectory({
      baseUrl: tbaBaseUrl.value(),
      apiKey: tbaApiKey.value(),
      deadline:
        Date.now() + (TIMEOUT_SECONDS - DEADLINE_MARGIN_SECONDS) * SECOND_MS,
    }),
);
