import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenScroll} from '../../components/ScreenScroll';
import {PHOTO_LIMIT} from '../../domain/photo';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {FAILURE_MESSAGES} from '../../services/errorMessages';
import {selectTeam} from '../../store/directory/directory.selectors';
import {selectTeamPhotos} from '../../store/photos/photos.selectors';
import {selectSyncState} from '../../store/syncQueue/syncQueue.selectors';
import type {ScreenProps} from '../../types/navigation';
import {formatTeamTitle, joinDetails} from '../../utils/text';
import {DiscardChangesGuard} from '../shared/DiscardChangesGuard';
import {SignedInLayout} from '../shared/SignedInLayout';
import {DetailsPanel} from './DetailsPanel';
import {PreviewPanel} from './PreviewPanel';
import {SourcePanel} from './SourcePanel';
import {usePhotoForm} from './usePhotoForm';
import {usePhotoPicker} from './usePhotoPicker';

export const PhotoCaptureScreen = ({
  navigation,
  route: {params},
}: ScreenProps<'PhotoCapture'>) => {
  const team = useAppSelector(state => selectTeam(state, params.teamNumber));
  const picker = usePhotoPicker();
  const {pickedPhoto} = picker;
  const {form, isSaved} = usePhotoForm(params, pickedPhoto);
  const save = useAsyncAction(form.submitForm);

  // The server does not count a failed photo. The pick is among the team's
  // photos from Save until the screen has closed.
  const photoCount = useAppSelector(
    state =>
      selectTeamPhotos(state, params.season, params.teamNumber).filter(
        ({id}) =>
          id !== pickedPhoto?.id &&
          selectSyncState(state, 'photo', id) !== 'failed',
      ).length,
  );
  const isLimitReached = photoCount >= PHOTO_LIMIT;
  const subtitle = joinDetails(
    formatTeamTitle(team),
    `${Math.min(photoCount, PHOTO_LIMIT)}\u00A0of\u00A0${PHOTO_LIMIT}`,
  );

  if (isLimitReached && !pickedPhoto) {
    return (
      <SignedInLayout title="Add photo" subtitle={subtitle}>
        <ScreenScroll>
          <EmptyState
            icon="image-multiple-outline"
            title={FAILURE_MESSAGES.photoLimit}
            message="To make room, delete one of yours or ask an admin to delete one.">
            <Button
              label="See the photos"
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        </ScreenScroll>
      </SignedInLayout>
    );
  }

  const saveError =
    form.submitCount > 0 && !form.isValid
      ? 'Shorten the caption to save.'
      : save.errorMessage;

  return (
    <SignedInLayout title="Add photo" subtitle={subtitle}>
      <ScreenScroll>
        {isLimitReached && (
          <Banner
            tone="warning"
            message={`${FAILURE_MESSAGES.photoLimit} You can save this one on your phone, and retry it once there's room.`}
          />
        )}
        {pickedPhoto ? (
          <PreviewPanel picker={picker} uri={pickedPhoto.uri} />
        ) : (
          <SourcePanel picker={picker} />
        )}
        <DetailsPanel form={form} />
      </ScreenScroll>
      <BottomBar error={saveError}>
        <Button
          label="Save photo"
          disabled={!pickedPhoto || picker.activeSource !== null}
          isLoading={save.isRunning || isSaved}
          onPress={save.run}
        />
      </BottomBar>
      <DiscardChangesGuard
        hasChanges={pickedPhoto !== null || form.values.caption.trim() !== ''}
        isFinished={isSaved}
        message={`This ${pickedPhoto ? 'photo' : 'caption'} hasn't been saved.`}
      />
    </SignedInLayout>
  );
};
