import {execa} from 'execa';
import {array, object, string} from 'yup';

import {ROOT_DIRECTORY} from '../paths';

const modulesSchema = array(object({name: string().required()})).required();
const reportSchema = object({
  dependencies: modulesSchema,
  duplicates: modulesSchema,
}).json();

/** Resolves with the number of native modules that autolinking finds. */
export const verifyAutolinking = async () => {
  // The command exits with 0 even when it finds duplicates.
  const {stdout} = await execa(
    'expo-modules-autolinking',
    ['verify', '--platform=native', '--json'],
    {cwd: ROOT_DIRECTORY, preferLocal: true},
  );
  const {dependencies, duplicates} = reportSchema.validateSync(stdout);

  if (duplicates.length > 0) {
    const names = duplicates.map(({name}) => name).join(', ');
    throw new Error(`Native modules installed more than once: ${names}`);
  }
  return dependencies.length;
};
