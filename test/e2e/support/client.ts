import type {BrowserContext} from '@playwright/test';

import {SETTING_KEYS} from '../../../dev/browser/settingKeys';
import {PORTS} from '../../../dev/ports';
import type {Account} from '../../../dev/testAccounts';

const EMULATOR_URL_PATTERN = new RegExp(
  `:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`,
);
const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

export type Client = Awaited<ReturnType<typeof startClient>>;

/** Makes the preview at `origin` start signed in as `account`. */
export const createStorageState = (origin: string, account: Account) => ({
  cookies: [],
  origins: [
    {
      origin,
      localStorage: [
        {name: SETTING_KEYS.initialAccount, value: JSON.stringify(account)},
      ],
    },
  ],
});

/** Starts the app in `context`, which holds one device's storage. */
export const startClient = async (context: BrowserContext) => {
  // Keeps a running Metro server from reloading the page when a file changes.
  await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
  const page = await context.newPage();

  const loadApp = async () => {
    await page.goto('/');
    await page.locator('#root > *').first().waitFor({state: 'attached'});
  };

  const writeSetting = (key: string, value: boolean) =>
    page.evaluate(
      setting => {
        localStorage.setItem(setting.key, setting.newValue);
        // The browser sends this event only to other tabs.
        window.dispatchEvent(new StorageEvent('storage', setting));
      },
      {key, newValue: String(value)},
    );

  await loadApp();

  return {
    page,
    /** Loads the app again with the same storage. It stays offline if it was. */
    restart: loadApp,
    // `context.setOffline` would also block the page load of a restart.
    goOffline: async () => {
      await context.route(EMULATOR_URL_PATTERN, route =>
        route.abort('internetdisconnected'),
      );
      await writeSetting(SETTING_KEYS.isOffline, true);
      // A route misses requests in flight, such as Firestore's listen stream.
      await page.evaluate(() => window.stop());
    },
    goOnline: async () => {
      await context.unroute(EMULATOR_URL_PATTERN);
      await writeSetting(SETTING_KEYS.isOffline, false);
    },
    denyCamera: () => writeSetting(SETTING_KEYS.isCameraDenied, true),
    allowCamera: () => writeSetting(SETTING_KEYS.isCameraDenied, false),
  };
};
