import {randomBytes, randomUUID} from 'node:crypto';

import times from 'lodash/times';

import {collections} from '../../dev/backend/admin';
import {PHOTO_LIMIT, PHOTO_MAX_BYTES} from '../../src/domain/photo';
import {FAILURE_MESSAGES} from '../../src/services/errorMessages';
import {loadPhotoUri} from '../../src/store/photos/photoFiles.thunks';
import {createPhoto} from '../fakes/records';
import {
  retryWithoutFaults,
  startTwoClients,
  waitForBackoff,
} from './support/workspaceFixture';

let workspace;
let admin;
let scout;

beforeEach(async () => {
  ({workspace, admin, scout} = await startTwoClients());
});

const downloadImage = async client => {
  await client.waitForDownload(() => client.getPhotos().length === 1);
  const uri = await client.dispatch(loadPhotoUri(client.getPhotos()[0]));
  return Buffer.from(
    await client.services.photoFiles.readBase64(uri),
    'base64',
  );
};

it('delivers the largest allowed photo, in four chunks, with identical bytes', async () => {
  const image = randomBytes(PHOTO_MAX_BYTES);

  await scout.addPhoto(image.toString('base64'));

  expect(image.equals(await downloadImage(admin))).toBe(true);
  expect(scout.proxy.countRequests('commit')).toBe(4);
});

it('downloads a photo once for two concurrent requests', async () => {
  await scout.addPhoto();
  await admin.waitForDownload(() => admin.getPhotos().length === 1);
  const writeBase64 = jest.spyOn(admin.services.photoFiles, 'writeBase64');

  await Promise.all([downloadImage(admin), downloadImage(admin)]);

  expect(writeBase64).toHaveBeenCalledTimes(1);
});

it.each(['commit', 'savePhoto'])(
  'stores one complete photo after a lost %s response',
  async requestName => {
    const image = randomBytes(700_000);
    scout.proxy.setFaults(({name}) =>
      name === requestName ? 'dropResponse' : null,
    );
    await scout.addPhoto(image.toString('base64'));
    await waitForBackoff(scout);

    await retryWithoutFaults(scout);

    expect(await workspace.readDocuments('photos')).toHaveLength(1);
    expect(image.equals(await downloadImage(admin))).toBe(true);
  },
);

it("accepts one of two clients' 30th photos, and keeps the other on its phone", async () => {
  const {scoutTeamId} = workspace;
  const storedPhotos = times(PHOTO_LIMIT - 1, () =>
    createPhoto({id: randomUUID(), scoutTeamId}),
  );
  await Promise.all(
    storedPhotos.map(photo => collections.photos.doc(photo.id).set(photo)),
  );
  const clients = [admin, scout];
  for (const client of clients) {
    await client.disconnect();
    await client.addPhoto();
  }

  clients.forEach(client => client.reconnect());
  await Promise.all(clients.map(client => client.waitForUploads()));

  const rejectedClient = clients.find(client => client.getQueue().length > 0);
  const entries = clients.flatMap(client => client.getQueue());
  expect(entries).toMatchObject([
    {syncState: 'failed', syncError: FAILURE_MESSAGES.photoLimit},
  ]);
  expect(
    await rejectedClient.services.photoFiles.findUri(entries[0].record.id),
  ).not.toBeNull();
  expect(await workspace.readDocuments('photos')).toHaveLength(PHOTO_LIMIT);
  expect(await workspace.readDocuments('photoChunks')).toHaveLength(1);
});
