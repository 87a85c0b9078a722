import {useEffect, useRef, useState} from 'react';
import {v4 as generateUuid} from 'uuid';

import {showErrorToast} from '../../components/ToastHost';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import type {ImageSize, PhotoSource} from '../../services/deviceServices';
import {hasFailureReason} from '../../services/serviceError';
import {
  deleteUnusedPhotoFiles,
  loadPhotoUri,
} from '../../store/photos/photoFiles.thunks';
import {useCameraPermission} from './useCameraPermission';

export interface PickedPhoto {
  id: string;
  uri: string;
  size: ImageSize;
}

/** Holds the latest pick, and deletes the file of every pick that is not saved. */
export const usePhotoPicker = () => {
  const dispatch = useAppDispatch();
  const {photoPicker} = useServices();
  const {permission, markDenied} = useCameraPermission();
  const [pickedPhoto, setPickedPhoto] = useState<PickedPhoto | null>(null);
  const [lastSource, setLastSource] = useState<PhotoSource | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (pickedPhoto) {
      return () => dispatch(deleteUnusedPhotoFiles([pickedPhoto.id]));
    }
  }, [dispatch, pickedPhoto]);

  const requestImage = async (source: PhotoSource, photoId: string) => {
    try {
      return await photoPicker.pickPhoto(source, photoId);
    } catch (error) {
      if (!hasFailureReason(error, 'cameraDenied')) {
        throw error;
      }
      markDenied();
      return null;
    }
  };

  const pick = useAsyncAction(async (source: PhotoSource) => {
    setLastSource(source);
    // expo-image caches by URI, so each pick needs a file name of its own.
    const id = generateUuid();
    const size = await requestImage(source, id);
    if (!size) {
      return;
    }
    const uri = await dispatch(loadPhotoUri({id, remoteKey: null}));
    if (isMountedRef.current) {
      setPickedPhoto({id, uri, size});
    } else {
      dispatch(deleteUnusedPhotoFiles([id]));
    }
  });

  return {
    cameraPermission: permission,
    pickedPhoto,
    /** The source of the pick in progress. */
    activeSource: pick.isRunning ? lastSource : null,
    errorMessage: pick.errorMessage,
    isLibraryDenied: hasFailureReason(pick.error, 'libraryDenied'),
    pickPhoto: pick.run,
    openSettings: () => void photoPicker.openSettings().catch(showErrorToast),
  };
};

export type PhotoPickerState = ReturnType<typeof usePhotoPicker>;
