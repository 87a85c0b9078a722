import path from 'node:path';

import {refreshDirectory} from './backend/directory';
import {findInviteCode} from './backend/workspaces';
import {ROOT_DIRECTORY, STACK_DIRECTORY} from './paths';
import {
  isSeeded,
  SEED_SCOUT_TEAM_ID,
  seedWorkspace,
} from './seed/seedWorkspace';
import {DIRECTORY_URL} from './servers/directoryServer';
import {findSignInCode, type MailMessage} from './servers/mailMessage';
import {PREVIEW_URL, startPreview} from './servers/preview';
import {registerCleanup, runScript} from './servers/script';
import {startServers} from './servers/startServers';
import {TEST_ACCOUNTS} from './testAccounts';

const DATA_DIRECTORY = path.join(STACK_DIRECTORY, 'data');
const EMAIL_COLUMN_WIDTH = 26;

const printSignInCode = (message: MailMessage) =>
  console.log(`Sign-in code for ${message.to}: ${findSignInCode(message)}`);

const prepareData = async () => {
  if (!(await isSeeded())) {
    console.log('Seeding the Iron Owls workspace...');
    await seedWorkspace();
  }
  console.log('Refreshing the event directory...');
  await refreshDirectory(DIRECTORY_URL);
};

const printInstructions = async () => {
  const inviteCode = await findInviteCode(SEED_SCOUT_TEAM_ID);
  const loginLines = Object.values(TEST_ACCOUNTS).map(
    ({email, description}) =>
      `  ${email.padEnd(EMAIL_COLUMN_WIDTH)}${description}`,
  );
  console.log(`
Pitcard is running at ${PREVIEW_URL}

Test logins (tap "Continue with Google", or request a code, which prints here):
${loginLines.join('\n')}

Iron Owls invite code: ${inviteCode ?? 'none, the workspace was deleted'}
Logs: ${path.relative(ROOT_DIRECTORY, STACK_DIRECTORY)}
Ctrl-C stops everything and keeps the data. To start over, delete ${path.relative(ROOT_DIRECTORY, DATA_DIRECTORY)}.
`);
};

runScript(async () => {
  console.log('Starting the Firebase emulators...');
  await startServers({
    dataDirectory: DATA_DIRECTORY,
    onMailMessage: printSignInCode,
  });
  console.log('Building the preview...');
  await Promise.all([startPreview(), prepareData()]);
  await printInstructions();

  registerCleanup(() => console.log('\nSaving the data and stopping...'));
  // From here, only a signal or a server's failure ends the script.
  return new Promise<never>(() => {});
});
