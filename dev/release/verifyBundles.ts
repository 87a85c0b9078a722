import {readFile, stat} from 'node:fs/promises';

import {array, object, string} from 'yup';

import {runScript} from '../servers/script';
import {verifyAutolinking} from './autolinking';
import {verifyBundleSources} from './bundleSources';
import {
  buildBundle,
  compileBundle,
  type Platform,
  PLATFORMS,
} from './releaseBundle';

const BYTES_PER_MEGABYTE = 1_000_000;

const sourceMapSchema = object({
  sources: array(string().required()).required(),
}).json();

const verifyBundle = async (platform: Platform) => {
  const {bundlePath, sourceMapPath} = await buildBundle(platform);
  const {sources} = sourceMapSchema.validateSync(
    await readFile(sourceMapPath, 'utf8'),
  );
  verifyBundleSources(sources);

  const {size} = await stat(await compileBundle(bundlePath));
  const megabytes = (size / BYTES_PER_MEGABYTE).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of bytecode`,
  );
};

runScript(async () => {
  console.log(`Autolinking: ${await verifyAutolinking()} native modules`);
  for (const platform of PLATFORMS) {
    await verifyBundle(platform);
  }
  return 0;
});
