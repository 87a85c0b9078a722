import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';

import {sharing} from '../../../src/services/device/sharing';
import {
  files,
  resetFileSystem,
  simulateFullDisk,
} from './support/nativeFileSystem';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('react-native', () => ({Share: {share: jest.fn()}}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/nativeFileSystem'),
);

const shareCards = () => sharing.shareCsvFile('cards #1.csv', 'Team,Points');

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
});

describe('sharing', () => {
  it('shares a URL that resolves to the written file', async () => {
    await shareCards();

    const {pathname} = new URL(shareAsync.mock.lastCall[0]);
    expect(files.get(decodeURIComponent(pathname))).toBe('Team,Points');
  });

  it('rejects with storageWriteFailed on a full disk', async () => {
    simulateFullDisk();

    await expect(shareCards()).rejects.toMatchObject({
      reason: 'storageWriteFailed',
    });
  });

  it('rejects with shareFailed when the share sheet does not open', async () => {
    Share.share.mockRejectedValue(new Error('No activity'));

    await expect(sharing.shareText('ABC234')).rejects.toMatchObject({
      reason: 'shareFailed',
    });
  });

  it('deletes only the files that it wrote', async () => {
    files.set('/caches/other.txt', 'other');
    await shareCards();
    await sharing.deleteSharedFiles();

    expect([...files.keys()]).toEqual(['/caches/other.txt']);
  });
});
