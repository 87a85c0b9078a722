import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {execa} from 'execa';

import firebaseConfig from '../../firebase.json';
import functionsPackage from '../../functions/package.json';
import {ROOT_DIRECTORY, STACK_DIRECTORY} from '../paths';
import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '../ports';
import {DIRECTORY_API_KEY, DIRECTORY_URL} from './directoryServer';
import {StartupError} from './startupError';

const FUNCTION_PARAMETERS = {
  SMTP_HOST: LOOPBACK_HOST,
  SMTP_PORT: String(PORTS.smtp),
  SMTP_SENDER: 'sign-in@pitcard.example',
  SMTP_REQUIRE_TLS: 'false',
  TBA_BASE_URL: DIRECTORY_URL,
};

// The emulator asks Secret Manager for a secret that is missing or empty here.
const FUNCTION_SECRETS = {
  SMTP_USER: 'local-user',
  SMTP_PASSWORD: 'local-password',
  SIGN_IN_CODE_SECRET: 'local-sign-in-code-secret',
  TBA_API_KEY: DIRECTORY_API_KEY,
};

// EMULATOR_BIND_HOST=0.0.0.0 lets a phone on the local network connect.
const BIND_HOST = String(process.env.EMULATOR_BIND_HOST ?? LOOPBACK_HOST);

const createAddress = (port: number) => ({host: BIND_HOST, port});

const EMULATOR_CONFIG = {
  firestore: {rules: path.join(ROOT_DIRECTORY, firebaseConfig.firestore.rules)},
  functions: {source: 'functions', runtime: firebaseConfig.functions.runtime},
  emulators: {
    auth: createAddress(PORTS.auth),
    firestore: {
      ...createAddress(PORTS.firestore),
      websocketPort: PORTS.firestoreWebsocket,
    },
    functions: createAddress(PORTS.functions),
    hub: createAddress(PORTS.hub),
    logging: createAddress(PORTS.logging),
    eventarc: createAddress(PORTS.eventarc),
    tasks: createAddress(PORTS.tasks),
    ui: {enabled: false},
    // A test suite may isolate its data under another project id.
    singleProjectMode: false,
  },
};

const formatDotenv = (variables: Record<string, string>) =>
  Object.entries(variables)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');

const buildFunctions = async () => {
  const outputPath = path.join(
    STACK_DIRECTORY,
    'functions',
    functionsPackage.main,
  );
  const {failed, stderr} = await execa(
    'npm',
    [
      'run',
      'build',
      '--silent',
      '--no-update-notifier',
      '--',
      `--outfile=${outputPath}`,
    ],
    {cwd: path.join(ROOT_DIRECTORY, 'functions'), reject: false},
  );
  if (failed) {
    throw new StartupError(`The functions build failed:\n${stderr}`);
  }
};

/**
 * Writes a Firebase project to STACK_DIRECTORY, so that concurrent stacks share
 * neither their ports nor their functions build.
 */
export const writeEmulatorProject = async () => {
  const files = {
    'firebase.json': JSON.stringify(EMULATOR_CONFIG, null, 2),
    'functions/package.json': JSON.stringify(functionsPackage, null, 2),
    [`functions/.env.${PROJECT_ID}`]: formatDotenv(FUNCTION_PARAMETERS),
    'functions/.secret.local': formatDotenv(FUNCTION_SECRETS),
    // The CLI downloads its message of the day unless its settings hold a recent one.
    'configstore/firebase-tools.json': JSON.stringify({
      motd: {fetched: Date.now()},
    }),
  };
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(STACK_DIRECTORY, relativePath);
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, content);
  }
  await buildFunctions();
};
