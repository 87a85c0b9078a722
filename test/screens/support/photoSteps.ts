import times from 'lodash/times';

import type {Photo} from '../../../src/domain/photo';
import {getPhotoKey} from '../../../src/domain/photoChunk';
import type {FakeServer} from '../../fakes/fakeServer';
import {createPhoto, SECOND_SCOUT} from '../../fakes/records';
import {applyChange, enterText, pressControl} from './renderApp';

/** Stores a teammate's photos, captioned "shot 1" (the newest) to "shot `count`". */
export const putServerPhotos = (
  server: FakeServer,
  count: number,
  overrides: Partial<Photo> = {},
) => {
  const photos = times(count, index => {
    const photo = createPhoto({
      authorId: SECOND_SCOUT.id,
      caption: `shot ${index + 1}`,
      takenAt: Date.now() - index,
      ...overrides,
    });
    const remoteKey = getPhotoKey(photo);
    server.images.set(remoteKey, 'aW1hZ2U=');
    return {...photo, remoteKey};
  });
  return applyChange(() => server.photos.put(...photos));
};

/** From Team profile, takes a photo and captions it "swerve". */
export const takePhoto = async () => {
  await pressControl('Add photo');
  await pressControl('Take photo');
  await enterText('Caption', 'swerve');
};

export const saveNewPhoto = async () => {
  await takePhoto();
  await pressControl('Save photo');
};
