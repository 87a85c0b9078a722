import {screen} from '@testing-library/react-native';

import {ServiceError} from '../../src/services/serviceError';
import {EVENT_KEY, SEASON, TEAM_NUMBER} from '../fakes/records';
import {putServerPhotos, saveNewPhoto, takePhoto} from './support/photoSteps';
import {
  applyChange,
  enterText,
  openTeamProfile,
  pressControl,
  setAppState,
  startApp,
} from './support/renderApp';

const DENIED_MESSAGE =
  'Camera access off — choose from library or enable in settings';

let server;
let services;

const listFileIds = () => [...services.photoFiles.files.keys()];

const failNextPick = reason =>
  services.photoPicker.pickPhoto.mockRejectedValueOnce(
    new ServiceError('failed-precondition', 'The picker failed', {reason}),
  );

beforeEach(async () => {
  ({server, services} = await startApp());
  await openTeamProfile();
});

describe('with the camera permission denied', () => {
  beforeEach(async () => {
    services.photoPicker.requestCameraPermission.mockResolvedValue(false);
    await pressControl('Add photo');
  });

  it('shows the denial instead of the camera button', () => {
    expect(screen.getByText(DENIED_MESSAGE)).toBeVisible();
    expect(screen.queryByText('Take photo')).toBeNull();
  });

  it('opens the system settings', async () => {
    await pressControl('Open settings');

    expect(services.photoPicker.openSettings).toHaveBeenCalledTimes(1);
  });

  it('offers the camera once the permission is granted in settings', async () => {
    await setAppState('background');
    services.photoPicker.checkCameraPermission.mockResolvedValue(true);
    await setAppState('active');

    expect(screen.getByText('Take photo')).toBeVisible();
  });
});

describe('picking', () => {
  it.each([
    ['cameraDenied', DENIED_MESSAGE],
    ['cameraUnavailable', /^The camera isn't available/],
    ['libraryDenied', /^Photo library access is off/],
    ['imageUnreadable', /^That image can't be read/],
    ['imageTooLarge', /^That image is over 2 MB/],
    ['storageWriteFailed', /Free up some storage/],
  ])('explains the failure %s', async (reason, expectedMessage) => {
    failNextPick(reason);

    await takePhoto();

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('keeps the first pick when a retake is cancelled', async () => {
    await takePhoto();
    const [firstId] = listFileIds();
    services.photoPicker.pickPhoto.mockResolvedValueOnce(null);

    await pressControl('Retake');
    await pressControl('Save photo');

    expect(server.photos.list()).toMatchObject([{id: firstId}]);
  });

  it('replaces the file with one of a new id on a retake', async () => {
    await takePhoto();
    const [firstId] = listFileIds();

    await pressControl('Retake');

    expect(listFileIds()).toEqual([expect.not.stringMatching(firstId)]);
  });

  it('deletes the file of a pick that is discarded on Back', async () => {
    await takePhoto();

    await pressControl('Back');
    await pressControl('Discard');

    expect(listFileIds()).toEqual([]);
  });

  it('deletes the file of a pick that finishes after Back', async () => {
    let finishPick;
    services.photoPicker.pickPhoto.mockImplementationOnce(
      (_source, photoId) => {
        services.photoFiles.files.set(photoId, 'aW1hZ2U=');
        return new Promise(resolve => (finishPick = resolve));
      },
    );
    await pressControl('Add photo');
    await pressControl('Choose from library');
    await pressControl('Back');

    await applyChange(() => finishPick({width: 1600, height: 1200}));

    expect(listFileIds()).toEqual([]);
  });
});

describe('saving', () => {
  it('is disabled until a photo is picked', async () => {
    await pressControl('Add photo');

    expect(screen.getByRole('button', {name: 'Save photo'})).toBeDisabled();
  });

  it("uploads the photo with its tag, its caption and the event's season", async () => {
    await takePhoto();
    await pressControl('Team', 'radio');

    await pressControl('Save photo');

    expect(server.photos.list()).toMatchObject([
      {
        tag: 'team',
        caption: 'swerve',
        eventKey: EVENT_KEY,
        season: SEASON,
        teamNumber: TEAM_NUMBER,
      },
    ]);
  });

  it('accepts an empty caption', async () => {
    await pressControl('Add photo');
    await pressControl('Choose from library');

    await pressControl('Save photo');

    expect(server.photos.list()).toMatchObject([{caption: ''}]);
  });

  it('is blocked while the caption exceeds 140 characters', async () => {
    await takePhoto();
    await enterText('Caption', 'x'.repeat(141));

    await pressControl('Save photo');

    expect(screen.getByText('Use at most 140 characters.')).toBeVisible();
    expect(server.photos.list()).toEqual([]);
  });

  it('keeps the pick when the disk is full', async () => {
    services.storage.failWrites();

    await saveNewPhoto();

    expect(screen.getByText(/^Couldn't save on this phone/)).toBeVisible();
    expect(screen.getByLabelText('Photo preview')).toBeVisible();
  });
});

describe('the limit of 30 photos', () => {
  it('allows the 30th photo', async () => {
    await putServerPhotos(server, 29);

    await saveNewPhoto();

    expect(server.photos.list()).toHaveLength(30);
  });

  it('does not count a failed photo', async () => {
    await putServerPhotos(server, 29);
    services.photoStore.denyUploads();
    await saveNewPhoto();

    await pressControl('Add photo');

    expect(screen.getByText(/29\sof\s30/)).toBeVisible();
    expect(screen.getByText('Take photo')).toBeVisible();
  });

  it('prevents the capture of a 31st photo', async () => {
    await putServerPhotos(server, 30);

    await pressControl('Add photo');

    expect(
      screen.getByText('This team already has 30 photos this season.'),
    ).toBeVisible();
    expect(screen.queryByText('Take photo')).toBeNull();
  });

  it('keeps the pick when a teammate reaches the limit first', async () => {
    await takePhoto();

    await putServerPhotos(server, 30);

    expect(
      screen.getByText(/You can save this one on your phone/),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'Save photo'})).toBeEnabled();
  });
});
