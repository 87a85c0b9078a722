import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import type {Photo} from '../domain/photo';
import {hasFailureReason, isConnectionError} from '../services/serviceError';
import {loadPhotoUri} from '../store/photos/photoFiles.thunks';
import {
  selectIsLive,
  selectIsOnline,
} from '../store/syncStatus/syncStatus.selectors';
import {useAppDispatch, useAppSelector} from './storeHooks';

export type PhotoFileFailure =
  'offline' | 'missing' | 'storageFull' | 'unreadable' | 'failed';

type PhotoFile =
  {status: 'loaded'; uri: string} | {status: 'loading' | PhotoFileFailure};

const LOADING_FILE: PhotoFile = {status: 'loading'};

const classifyError = (error: unknown): PhotoFileFailure => {
  if (hasFailureReason(error, 'photoFileMissing')) {
    return 'missing';
  }
  if (hasFailureReason(error, 'storageWriteFailed')) {
    return 'storageFull';
  }
  return isConnectionError(error) ? 'offline' : 'failed';
};

/**
 * Loads a photo's local file, after downloading it if needed. The state belongs
 * to one photo, so the calling component needs the photo's `id` as its `key`.
 */
export const usePhotoFile = ({id, remoteKey}: Photo) => {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isLive = useAppSelector(selectIsLive);
  const isFocused = useIsFocused();
  const [file, setFile] = useState<PhotoFile>(LOADING_FILE);
  const isLoading = file.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    let isCurrent = true;
    dispatch(loadPhotoUri({id, remoteKey})).then(
      uri => isCurrent && setFile({status: 'loaded', uri}),
      (error: unknown) => isCurrent && setFile({status: classifyError(error)}),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, remoteKey, isLoading]);

  // Retries a failure when the connection changes, and on return from another
  // screen, which may have downloaded the file.
  useEffect(() => {
    if (isFocused) {
      setFile(current =>
        current.status === 'loaded' ? current : LOADING_FILE,
      );
    }
  }, [isOnline, isLive, isFocused]);

  return {
    file,
    retryLoad: () => setFile(LOADING_FILE),
    markUnreadable: () => setFile({status: 'unreadable'}),
  };
};
