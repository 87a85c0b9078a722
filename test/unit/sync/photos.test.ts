import times from 'lodash/times';

import {PHOTO_LIMIT} from '../../../src/domain/photo';
import {FAILURE_MESSAGES} from '../../../src/services/errorMessages';
import {loadPhotoUri} from '../../../src/store/photos/photoFiles.thunks';
import {deletePhoto} from '../../../src/store/photos/photos.thunks';
import {resumeSync} from '../../../src/store/syncQueue/syncQueue.slice';
import {discardEntries} from '../../../src/store/syncQueue/syncQueue.thunks';
import {dropResponse, resetRequest} from '../../fakes/fakeNetwork';
import {ADMIN, createPhoto} from '../../fakes/records';
import {advanceTime, installFakeClock} from '../../support/clock';
import {IMAGE_BASE64} from '../../support/storeDriver';
import {
  getRequestIntervals,
  rejectWithCode,
  startClient,
  startOfflineClient,
} from '../support/fakeClient';

installFakeClock();

let client;
let server;
let photoStore;
let localFiles;

beforeEach(async () => {
  client = await startClient();
  server = client.server;
  photoStore = client.services.photoStore;
  localFiles = client.services.photoFiles.files;
});

const startPhotoUpload = async () => {
  const photoId = await client.addPhoto();
  await advanceTime();
  return photoId;
};

const expectOneSyncedPhoto = (currentClient, photoId) => {
  expect(server.photos.list()).toMatchObject([{id: photoId}]);
  expect([...server.images.values()]).toEqual([IMAGE_BASE64]);
  expect(currentClient.getPhotos()).toEqual(server.photos.list());
  expect(currentClient.getQueue()).toEqual([]);
};

it('uploads a photo only once no card is pending', async () => {
  client.network.intercept('writeCards', resetRequest);
  await client.addCard();
  const photoId = await startPhotoUpload();
  expect(client.network.getRequests('upload')).toEqual([]);

  client.network.clearInterceptors();
  await advanceTime(5_000);

  expectOneSyncedPhoto(client, photoId);
});

it('uploads a photo although a card has failed', async () => {
  client.network.intercept('writeCards', rejectWithCode('invalid-argument'));
  await client.addCard();

  await startPhotoUpload();

  expect(server.photos.list()).toHaveLength(1);
});

describe('a slow upload', () => {
  let photoId;

  beforeEach(async () => {
    photoStore.delayUploads(100_000);
    photoId = await startPhotoUpload();
  });

  it('delays no card', async () => {
    await client.addCard();
    await advanceTime();

    expect(server.cards.list()).toHaveLength(1);
    expect(client.getQueue()).toMatchObject([{kind: 'photo'}]);
  });

  it('is not restarted by Retry all or foreground', async () => {
    client.retryAll();
    client.dispatch(resumeSync());
    await advanceTime(100_000);

    expect(client.network.getRequests('upload')).toHaveLength(1);
    expectOneSyncedPhoto(client, photoId);
  });

  it('leaves one photo when a restart interrupts it', async () => {
    const restarted = await client.restart();
    await advanceTime(100_000);

    expectOneSyncedPhoto(restarted, photoId);
  });

  it('does not restore a photo that is deleted meanwhile', async () => {
    await client.dispatch(deletePhoto(client.getPhotos()[0]));
    await advanceTime(100_000);

    expect(server.photos.list()).toMatchObject([{deleted: true}]);
    expect(client.getPhotos()).toEqual([]);
    expect(localFiles.size).toBe(0);
  });
});

it('retries a network error with backoff', async () => {
  photoStore.failUploads();
  const photoId = await startPhotoUpload();
  await advanceTime(20_000);

  client.network.clearInterceptors();
  await advanceTime(60_000);

  expect(getRequestIntervals(client, 'upload')).toEqual([5, 15, 60]);
  expectOneSyncedPhoto(client, photoId);
});

describe('HTTP 403', () => {
  beforeEach(async () => {
    photoStore.denyUploads();
    await startPhotoUpload();
  });

  it('fails the photo with its reason, and keeps its file', () => {
    expect(client.getQueue()).toMatchObject([
      {syncState: 'failed', syncError: "You don't have permission to do this."},
    ]);
    expect(localFiles.size).toBe(1);
  });

  it('deletes the file once the photo is discarded', () => {
    client.dispatch(discardEntries(client.getQueue()));

    expect(localFiles.size).toBe(0);
  });
});

describe('a lost savePhoto response', () => {
  let photoId;

  beforeEach(async () => {
    client.network.intercept('savePhoto', dropResponse);
    photoId = await startPhotoUpload();
    client.network.clearInterceptors();
  });

  it('leaves one photo after the retry', async () => {
    await advanceTime(5_000);

    expectOneSyncedPhoto(client, photoId);
  });

  it("keeps the stored photo's image when a gateway rejects the retry", async () => {
    client.network.intercept('savePhoto', rejectWithCode('not-found'));

    await advanceTime(5_000);

    expect([...server.images.values()]).toEqual([IMAGE_BASE64]);
  });
});

it('removes the uploaded image of a photo that exceeds the limit', async () => {
  server.photos.put(...times(PHOTO_LIMIT, () => createPhoto()));

  await startPhotoUpload();

  expect(client.getQueue()).toMatchObject([
    {syncError: FAILURE_MESSAGES.photoLimit},
  ]);
  expect(server.images.size).toBe(0);
});

it('fails a photo whose file is missing, and uploads the records after it', async () => {
  await client.setOnline(false);
  localFiles.delete(await client.addPhoto());
  const photoId = await client.addPhoto();
  await client.addCard();

  await client.setOnline(true);

  expect(client.getQueue()).toMatchObject([
    {syncState: 'failed', syncError: FAILURE_MESSAGES.photoFileMissing},
  ]);
  expect(server.photos.list()).toMatchObject([{id: photoId}]);
  expect(server.cards.list()).toHaveLength(1);
});

describe("a teammate's photo", () => {
  let photo;

  beforeEach(async () => {
    photo = server.photos.get(await startPhotoUpload());
  });

  it('is available offline after its first download', async () => {
    const admin = await startClient({server, account: ADMIN});
    await admin.dispatch(loadPhotoUri(photo));

    const restarted = await admin.restart({isOnline: false});
    const uri = await restarted.dispatch(loadPhotoUri(photo));

    expect(await restarted.services.photoFiles.readBase64(uri)).toBe(
      IMAGE_BASE64,
    );
  });

  it("leaves its author's phone when an admin deletes it", async () => {
    const admin = await startClient({server, account: ADMIN});

    await admin.dispatch(deletePhoto(photo));
    await advanceTime();

    expect(client.getPhotos()).toEqual([]);
    expect(localFiles.size).toBe(0);
  });

  it('counts as deleted when the server has already purged it', async () => {
    const admin = await startOfflineClient({server, account: ADMIN});
    await admin.dispatch(deletePhoto(photo));
    server.photos.remove(photo.id);

    await admin.setOnline(true);

    expect(admin.getQueue()).toEqual([]);
    expect(admin.getPhotos()).toEqual([]);
  });
});
