import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {parseEnv} from 'node:util';

import {execa} from 'execa';
import mapValues from 'lodash/mapValues';

import {OFFLINE_ENVIRONMENT} from '../environment';
import {ROOT_DIRECTORY} from '../paths';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local', 'bundles');

const HERMESC_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** These bundles are never installed, so any value satisfies metro.config.js. */
const readPlaceholderConfiguration = async () => {
  const examplePath = path.join(ROOT_DIRECTORY, '.env.example');
  const variables = parseEnv(await readFile(examplePath, 'utf8'));
  return mapValues(variables, () => 'placeholder');
};

/** Runs the bundler as Gradle and Xcode do for a release build. */
export const buildBundle = async (platform: Platform) => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  // Metro caches inlined variables under TMPDIR. A shared cache could carry
  // the placeholders into a real build.
  const cacheDirectory = path.join(OUTPUT_DIRECTORY, 'cache');
  await mkdir(cacheDirectory, {recursive: true});

  await execa(
    'expo',
    [
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...OFFLINE_ENVIRONMENT,
        ...(await readPlaceholderConfiguration()),
        NODE_ENV: 'production',
        TMPDIR: cacheDirectory,
      },
      preferLocal: true,
      stdio: 'inherit',
    },
  );
  return {bundlePath, sourceMapPath};
};

/** Resolves with the path of the Hermes bytecode. */
export const compileBundle = async (bundlePath: string) => {
  const executable = HERMESC_EXECUTABLES[process.platform];
  if (!executable) {
    throw new Error(`hermes-compiler has no build for ${process.platform}`);
  }
  const hermescPath = require.resolve(`hermes-compiler/hermesc/${executable}`);
  const bytecodePath = `${bundlePath}.hbc`;
  await execa(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
};
