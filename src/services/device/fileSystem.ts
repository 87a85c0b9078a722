import {exists, unlink} from '@dr.pogodin/react-native-fs';

/** Deletes a file, or a directory with its contents. */
export const deleteIfExists = async (path: string) => {
  if (await exists(path)) {
    await unlink(path);
  }
};
