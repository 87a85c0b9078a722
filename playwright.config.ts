import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {STACK_DIRECTORY} from './dev/paths';
import {LOOPBACK_HOST, PORTS} from './dev/ports';
import {getLaunchOptions, VIEWPORT} from './test/e2e/support/chromium';

// The address of a running `npm run dev`, to test instead of a production export.
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://${LOOPBACK_HOST}:${PORTS.preview}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: path.join(STACK_DIRECTORY, 'playwright'),
  globalSetup: './test/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL,
    viewport: VIEWPORT,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'node --import tsx test/e2e/support/servePreviewExport.ts',
        url: baseURL,
        timeout: 360_000,
      },
});
