import {execa} from 'execa';

import {EMULATOR_ENVIRONMENT} from './environment';
import {registerCleanup, runScript} from './servers/script';
import {startServers} from './servers/startServers';
import {StartupError} from './servers/startupError';

runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) {
    throw new StartupError('Usage: tsx dev/runWithServers.ts <command...>');
  }
  await startServers();

  const subprocess = execa(command, args, {
    env: {...process.env, ...EMULATOR_ENVIRONMENT},
    preferLocal: true,
    reject: false,
    stdio: 'inherit',
  });
  registerCleanup(async () => {
    subprocess.kill('SIGINT');
    await subprocess;
  });
  const {exitCode} = await subprocess;
  if (exitCode === undefined) {
    throw new StartupError(`"${command}" did not start, or a signal ended it.`);
  }
  return exitCode;
});
