import {detectPort} from 'detect-port';
import which from 'which';

import {PORT_OFFSET, PORTS} from '../ports';
import {StartupError} from './startupError';

const PORT_OFFSET_MAX = 20_000;

const REQUIRED_COMMANDS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools',
  java: 'Install a Java runtime, such as OpenJDK 21, for the Firestore emulator.',
};

export const checkPrerequisites = async () => {
  for (const [command, instruction] of Object.entries(REQUIRED_COMMANDS)) {
    if (!(await which(command, {nothrow: true}))) {
      throw new StartupError(`"${command}" is not on PATH. ${instruction}`);
    }
  }
};

export const checkPorts = async () => {
  if (
    !Number.isInteger(PORT_OFFSET) ||
    PORT_OFFSET < 0 ||
    PORT_OFFSET > PORT_OFFSET_MAX
  ) {
    throw new StartupError(
      `PORT_OFFSET must be an integer from 0 to ${PORT_OFFSET_MAX}, got "${process.env.PORT_OFFSET}".`,
    );
  }
  for (const [name, port] of Object.entries(PORTS)) {
    if ((await detectPort(port)) !== port) {
      throw new StartupError(
        `Port ${port} (${name}) is in use. Stop the process that listens on it, or set PORT_OFFSET=${PORT_OFFSET + 100} to start a separate stack.`,
      );
    }
  }
};
