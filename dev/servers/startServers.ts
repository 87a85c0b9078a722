import {PORTS} from '../ports';
import {createSeasonResponses} from '../season/seasonResponses';
import {readDirectoryFixture, startDirectoryServer} from './directoryServer';
import {startEmulators} from './emulators';
import type {MailMessage} from './mailMessage';
import {startMailServer} from './mailServer';
import {checkPorts, checkPrerequisites} from './prerequisites';

interface ServerOptions {
  dataDirectory?: string;
  onMailMessage?: (message: MailMessage) => void;
}

/** Starts everything but the preview. The servers run until `runScript` exits. */
export const startServers = async ({
  dataDirectory,
  onMailMessage,
}: ServerOptions = {}) => {
  await checkPrerequisites();
  await checkPorts();
  const fixturePath = String(process.env.DIRECTORY_FIXTURE_PATH ?? '');
  const directoryResponses = fixturePath
    ? await readDirectoryFixture(fixturePath)
    : createSeasonResponses();
  await startDirectoryServer(PORTS.directory, directoryResponses);
  await startMailServer(onMailMessage);
  await startEmulators(dataDirectory);
};
