import type {Photo} from '../../domain/photo';
import {getNextUpdatedAt} from '../../domain/workspaceRecord';
import type {AppThunk} from '../appThunk';
import {requireMemberIds} from '../session/session.selectors';
import {enqueueRecord} from '../syncQueue/syncQueue.thunks';
import {deleteUnusedPhotoFiles} from './photoFiles.thunks';

type PhotoInput = Pick<
  Photo,
  | 'id'
  | 'teamNumber'
  | 'season'
  | 'eventKey'
  | 'tag'
  | 'caption'
  | 'width'
  | 'height'
>;

/** Resolves once the photo is stored as pending. Its local file must exist already. */
export const savePhoto =
  (input: PhotoInput): AppThunk =>
  async (dispatch, getState) => {
    const {userId, scoutTeamId} = requireMemberIds(getState());
    const takenAt = Date.now();
    await dispatch(
      enqueueRecord({
        kind: 'photo',
        record: {
          ...input,
          scoutTeamId,
          authorId: userId,
          remoteKey: null,
          takenAt,
          updatedAt: takenAt,
          deleted: false,
        },
      }),
    );
  };

export const deletePhoto =
  (photo: Photo): AppThunk =>
  async dispatch => {
    await dispatch(
      enqueueRecord({
        kind: 'photo',
        record: {...photo, deleted: true, updatedAt: getNextUpdatedAt(photo)},
      }),
    );
    dispatch(deleteUnusedPhotoFiles([photo.id]));
  };
