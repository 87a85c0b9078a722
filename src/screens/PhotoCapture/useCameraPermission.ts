import {useCallback, useEffect, useState} from 'react';
import useAppState from 'react-native-appstate-hook';

import {useServices} from '../../hooks/useServices';

type CameraPermission = 'requesting' | 'granted' | 'denied';

/** Requests the permission on mount, and checks it on each return to the app. */
export const useCameraPermission = () => {
  const {photoPicker} = useServices();
  const [permission, setPermission] = useState<CameraPermission>('requesting');

  const applyResult = useCallback((result: Promise<boolean>) => {
    result.then(
      isGranted => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
  }, []);

  useEffect(
    () => applyResult(photoPicker.requestCameraPermission()),
    [applyResult, photoPicker],
  );

  useAppState({
    onForeground: () => {
      // The system prompt itself takes the app out of the foreground.
      if (permission !== 'requesting') {
        applyResult(photoPicker.checkCameraPermission());
      }
    },
  });

  return {permission, markDenied: () => setPermission('denied')};
};
