import type {LaunchOptions} from '@playwright/test';
import which from 'which';

export const VIEWPORT = {width: 390, height: 844};

export const getLaunchOptions = (): LaunchOptions => {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, {nothrow: true});
  if (!executablePath) {
    throw new Error(
      `"${command}" was not found. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      // Firestore probes an internet host after it loses its connection.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
};
