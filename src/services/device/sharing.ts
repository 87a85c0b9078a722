import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';

import type {Sharing} from '../deviceServices';
import {ServiceError} from '../serviceError';
import {deleteIfExists} from './fileSystem';
import {runStorageWrite} from './nativeErrors';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

const openShareSheet = async (share: () => Promise<unknown>) => {
  try {
    await share();
  } catch (cause) {
    throw new ServiceError('aborted', 'Failed to open the share sheet', {
      reason: 'shareFailed',
      cause,
    });
  }
};

export const sharing: Sharing = {
  shareText: text => openShareSheet(() => Share.share({message: text})),

  // The file is kept: on Android, the receiving app may read it after the
  // share sheet has closed.
  shareCsvFile: async (fileName, content) => {
    await runStorageWrite(`write export ${fileName}`, async () => {
      await mkdir(EXPORT_DIRECTORY);
      await writeFile(`${EXPORT_DIRECTORY}/${fileName}`, content, 'utf8');
    });
    await openShareSheet(() =>
      shareAsync(`file://${EXPORT_DIRECTORY}/${encodeURIComponent(fileName)}`, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      }),
    );
  },

  deleteSharedFiles: () =>
    runStorageWrite('delete exports', () => deleteIfExists(EXPORT_DIRECTORY)),
};
