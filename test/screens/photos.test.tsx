import {fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {ServiceError} from '../../src/services/serviceError';
import {rejectRequest, stallRequest} from '../fakes/fakeNetwork';
import {SCOUT} from '../fakes/records';
import {putServerPhotos, saveNewPhoto} from './support/photoSteps';
import {
  applyChange,
  openTeamProfile,
  pressControl,
  restartApp,
  startApp,
} from './support/renderApp';

const THUMBNAIL_LABEL = 'Robot photo · shot 1 · synced';
const IMAGE_LABEL = 'Robot photo · shot 1';

let server;
let services;

const setOnline = isOnline =>
  applyChange(() => services.network.setOnline(isOnline));

const failDownloads = (code, reason) =>
  services.network.intercept(
    'getUrl',
    rejectRequest(new ServiceError(code, 'The download failed', {reason})),
  );

const getLoadedThumbnail = () =>
  screen.getByRole('button', {name: THUMBNAIL_LABEL, busy: false});

const openServerPhoto = async overrides => {
  await putServerPhotos(server, 1, overrides);
  await pressControl(/shot 1/);
};

beforeEach(async () => {
  ({server, services} = await startApp());
  await openTeamProfile();
});

describe('the gallery', () => {
  it('says how to add the first photo', () => {
    expect(screen.getByText(/^No photos yet. Tap Add photo/)).toBeVisible();
  });

  it('shows a photo that was saved offline as pending', async () => {
    await setOnline(false);

    await saveNewPhoto();

    expect(screen.getByLabelText(/swerve/)).toHaveTextContent(/Pending/);
  });

  it('downloads only the rendered thumbnails of 30 photos', async () => {
    await putServerPhotos(server, 30);

    expect(services.network.getRequests('getUrl')).toHaveLength(3);
  });

  it('marks a thumbnail as busy during its download', async () => {
    services.network.intercept('getUrl', stallRequest);

    await putServerPhotos(server, 1);

    expect(screen.getByLabelText(THUMBNAIL_LABEL)).toBeBusy();
  });

  it('shows a downloaded photo after an offline restart', async () => {
    await putServerPhotos(server, 1);
    await setOnline(false);

    await restartApp(services);
    await openTeamProfile();

    expect(getLoadedThumbnail()).toBeVisible();
  });

  describe('opened offline, before a download', () => {
    beforeEach(async () => {
      await pressControl('Back');
      await putServerPhotos(server, 1);
      await setOnline(false);
      await pressControl(/Blue Comets/);
    });

    it('shows the offline placeholder', () => {
      expect(screen.getByText('Offline')).toBeVisible();
    });

    it('downloads the photo on reconnect', async () => {
      await setOnline(true);

      expect(getLoadedThumbnail()).toBeVisible();
    });
  });
});

describe('the viewer', () => {
  it('shows the tag, caption, author, time and sync state', async () => {
    await openServerPhoto({tag: 'team'});

    expect(screen.getByText('Team photo')).toBeVisible();
    expect(screen.getByText('shot 1')).toBeVisible();
    expect(screen.getByText('Riley Scout')).toBeVisible();
    expect(screen.getByText('Today at 10:14 AM')).toBeVisible();
    expect(screen.getByText('Synced')).toBeVisible();
  });

  it("moves to the team's next photo", async () => {
    await putServerPhotos(server, 2);
    await pressControl(THUMBNAIL_LABEL);

    await pressControl('Next photo');

    expect(screen.getByLabelText('Robot photo · shot 2')).toBeVisible();
  });

  it.each([
    [-120, '3 of 3'],
    [120, '1 of 3'],
    [-20, '2 of 3'],
  ])(
    'answers a pan of %i points on photo 2 with photo %s',
    async (translationX, expectedPosition) => {
      await putServerPhotos(server, 3);
      await pressControl(/shot 2/);

      await applyChange(() =>
        fireGestureHandler(getByGestureTestId('pan'), [{translationX}]),
      );

      expect(screen.getByText(expectedPosition)).toBeVisible();
    },
  );

  it('repeats a failed download on request', async () => {
    failDownloads('not-found');
    await openServerPhoto();
    services.network.clearInterceptors();

    await pressControl('Try again');

    expect(screen.getByLabelText(IMAGE_LABEL)).toBeVisible();
  });

  it('explains a download that failed on a full disk', async () => {
    failDownloads('resource-exhausted', 'storageWriteFailed');

    await openServerPhoto();

    expect(screen.getByText(/^Free up some storage/)).toBeVisible();
  });

  it('explains an image that cannot be decoded', async () => {
    await openServerPhoto();

    fireEvent(screen.getByLabelText(IMAGE_LABEL), 'error', {
      nativeEvent: {error: 'Cannot decode'},
    });

    expect(screen.getByText(/^This image is damaged/)).toBeVisible();
  });

  it('explains a missing local file', async () => {
    await setOnline(false);
    await saveNewPhoto();
    services.photoFiles.files.clear();

    await pressControl(/swerve/);

    expect(screen.getByText(/no longer on this phone/)).toBeVisible();
  });

  it('says so when a teammate deletes the open photo', async () => {
    await openServerPhoto();
    const [photo] = server.photos.list();

    await applyChange(() => server.photos.put({...photo, deleted: true}));

    expect(screen.getByText('This photo was deleted')).toBeVisible();
  });
});

describe('deleting a photo', () => {
  it("is not offered to a scout for a teammate's photo", async () => {
    await openServerPhoto();

    expect(screen.queryByLabelText('Delete')).toBeNull();
  });

  it("is offered to an admin for a teammate's photo", async () => {
    await applyChange(() => server.updateMembership(SCOUT.id, {role: 'admin'}));

    await openServerPhoto();

    expect(screen.getByLabelText('Delete')).toBeVisible();
  });

  it.each([
    ['Delete photo', true],
    ['Cancel', false],
  ])('answered with "%s" leaves deleted %s', async (answer, deleted) => {
    await openServerPhoto({authorId: SCOUT.id});

    await pressControl('Delete');
    await pressControl(answer);

    expect(server.photos.list()).toMatchObject([{deleted}]);
  });
});

describe('a failed photo', () => {
  beforeEach(async () => {
    services.photoStore.denyUploads();
    await saveNewPhoto();
    await pressControl('Robot photo · swerve · failed');
  });

  it('shows its reason', () => {
    expect(
      screen.getByText("You don't have permission to do this."),
    ).toBeVisible();
  });

  it('uploads on Retry', async () => {
    services.network.clearInterceptors();

    await pressControl('Retry');

    expect(server.photos.list()).toMatchObject([{caption: 'swerve'}]);
  });

  it('is deleted from the device on Discard', async () => {
    await pressControl('Discard');
    await pressControl('Discard change');

    expect(screen.getByText(/^No photos yet/)).toBeVisible();
    expect(services.photoFiles.files.size).toBe(0);
  });
});

describe("a removed member's unsynced photo", () => {
  it('opens from Sync status, with its reason', async () => {
    services.photoStore.failUploads();
    await saveNewPhoto();
    await applyChange(() => server.removeMember(SCOUT.id));

    await pressControl(/^Sync status/);
    await pressControl(/^Photo · Team 254/);

    expect(screen.getByLabelText('Robot photo · swerve')).toBeVisible();
    expect(screen.getByText('No longer a member')).toBeVisible();
  });
});
