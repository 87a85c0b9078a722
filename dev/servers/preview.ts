import noop from 'lodash/noop';

import {PREVIEW_DIRECTORY} from '../paths';
import {PORTS} from '../ports';
import {startServerProcess} from './serverProcess';

export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

/** Metro builds on the first request, during which a browser shows a blank page. */
const prebuildBundle = async () => {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath) {
    await fetch(PREVIEW_URL + bundlePath, {method: 'HEAD'});
  }
};

export const startPreview = async () => {
  await startServerProcess({
    name: 'preview',
    command: 'expo',
    args: ['start', '--localhost', `--port=${PORTS.preview}`],
    cwd: PREVIEW_DIRECTORY,
    // The root tsconfig.json covers the preview, so Expo must not generate one.
    env: {EXPO_NO_TYPESCRIPT_SETUP: '1'},
    readyPattern: /Waiting on http/,
  });
  // After a timeout here, the browser's request still gets the bundle.
  await prebuildBundle().catch(noop);
};
