import path from 'node:path';

import {test as baseTest, type BrowserContext} from '@playwright/test';

import {
  addScout,
  createWorkspace,
  type Member,
  type Workspace,
} from '../../../dev/backend/workspaces';
import {ROOT_DIRECTORY} from '../../../dev/paths';
import type {Account} from '../../../dev/testAccounts';
import {type Client, createStorageState, startClient} from './client';

export {expect} from '@playwright/test';

export const ROBOT_PHOTO_PATH = path.join(
  ROOT_DIRECTORY,
  'dev/seed/images/arm-blue.jpg',
);

interface Fixtures {
  /** A new workspace with an admin, and no template. */
  workspace: Workspace;
  /** A scout in `workspace`. */
  scout: Member;
  /** Opens the app on a new device. Without `account`, it is signed out. */
  openClient: (account?: Account) => Promise<Client>;
}

export const test = baseTest.extend<Fixtures>({
  workspace: async ({}, provide) => provide(await createWorkspace()),

  scout: async ({workspace}, provide) => provide(await addScout(workspace)),

  openClient: async ({browser, baseURL}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async account => {
      const context = await browser.newContext({
        storageState:
          account && baseURL ? createStorageState(baseURL, account) : undefined,
      });
      contexts.push(context);
      return startClient(context);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
