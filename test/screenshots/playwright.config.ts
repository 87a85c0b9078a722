import {defineConfig} from '@playwright/test';

import {ROOT_DIRECTORY} from '../../dev/paths';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: './globalSetup.ts',
  webServer: baseConfig.webServer && {
    ...baseConfig.webServer,
    cwd: ROOT_DIRECTORY,
  },
  projects: [
    {name: '390x844', metadata: {fontScale: 1}},
    {
      name: '320x568-large-text',
      metadata: {fontScale: 1.3},
      use: {viewport: {width: 320, height: 568}},
    },
  ],
});
