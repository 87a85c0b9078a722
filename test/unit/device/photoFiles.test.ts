import {photoFiles} from '../../../src/services/device/photoFiles';
import {
  files,
  resetFileSystem,
  simulateFullDisk,
} from './support/nativeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/nativeFileSystem'),
);

beforeEach(resetFileSystem);

describe('photoFiles', () => {
  it('names a file in the documents directory after the photo id', async () => {
    const uri = await photoFiles.writeBase64('photo-1', 'AAAA');

    expect(uri).toBe('file:///documents/photos/photo-1.jpg');
    expect(await photoFiles.findUri('photo-1')).toBe(uri);
  });

  it('replaces an existing file', async () => {
    await photoFiles.writeBase64('photo-1', 'AAAA');
    const uri = await photoFiles.writeBase64('photo-1', 'BBBB');

    expect(await photoFiles.readBase64(uri)).toBe('BBBB');
  });

  it('keeps the contents of concurrent writes separate', async () => {
    const uris = await Promise.all([
      photoFiles.writeBase64('photo-1', 'AAAA'),
      photoFiles.writeBase64('photo-2', 'BBBB'),
    ]);

    expect(await Promise.all(uris.map(photoFiles.readBase64))).toEqual([
      'AAAA',
      'BBBB',
    ]);
  });

  it('rejects with storageWriteFailed on a full disk', async () => {
    simulateFullDisk();

    await expect(
      photoFiles.writeBase64('photo-1', 'AAAA'),
    ).rejects.toMatchObject({reason: 'storageWriteFailed'});
  });

  it('leaves no partial file after a failed write', async () => {
    simulateFullDisk();
    await Promise.allSettled([photoFiles.writeBase64('photo-1', 'AAAA')]);

    expect(files.size).toBe(0);
  });

  it('keeps the previous content after a failed write', async () => {
    const uri = await photoFiles.writeBase64('photo-1', 'AAAA');
    simulateFullDisk();
    await Promise.allSettled([photoFiles.writeBase64('photo-1', 'BBBB')]);

    expect(await photoFiles.readBase64(uri)).toBe('AAAA');
  });

  it('finds no URI for a missing file', async () => {
    expect(await photoFiles.findUri('photo-1')).toBeNull();
  });

  it('rejects a read of a missing file with photoFileMissing', async () => {
    await expect(
      photoFiles.readBase64('file:///documents/photos/photo-1.jpg'),
    ).rejects.toMatchObject({code: 'not-found', reason: 'photoFileMissing'});
  });

  it('deletes only the given ids, and ignores those without a file', async () => {
    await photoFiles.writeBase64('photo-1', 'AAAA');
    await photoFiles.writeBase64('photo-2', 'BBBB');
    await photoFiles.deleteFiles(['missing', 'photo-1']);

    expect([...files.keys()]).toEqual(['/documents/photos/photo-2.jpg']);
  });

  it('includes a pending write when it deletes all files', async () => {
    await Promise.all([
      photoFiles.writeBase64('photo-1', 'AAAA'),
      photoFiles.deleteAllFiles(),
    ]);

    expect(files.size).toBe(0);
  });
});
