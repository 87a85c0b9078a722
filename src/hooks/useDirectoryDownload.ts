import {useEffect, useState} from 'react';

import type {AppThunk} from '../store/appThunk';
import {selectDirectoryStatus} from '../store/directory/directory.selectors';
import {selectCanReadServer} from '../store/syncStatus/syncStatus.selectors';
import {useAppDispatch, useAppSelector} from './storeHooks';

/**
 * Caches the part of the directory that a screen shows, whenever the device is
 * online. A null `key` downloads nothing.
 */
export const useDirectoryDownload = <Key>(
  createDownload: (key: Key) => AppThunk,
  key: Key | null,
) => {
  const dispatch = useAppDispatch();
  const canDownload = useAppSelector(selectCanReadServer);
  const directoryVersion = useAppSelector(
    state => selectDirectoryStatus(state)?.updatedAt,
  );
  const [status, setStatus] = useState<'idle' | 'downloading' | 'failed'>(
    'idle',
  );
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!canDownload || key === null) {
      return;
    }
    let isCurrent = true;
    setStatus('downloading');
    dispatch(createDownload(key)).then(
      () => isCurrent && setStatus('idle'),
      () => isCurrent && setStatus('failed'),
    );
    return () => {
      isCurrent = false;
      setStatus('idle');
    };
  }, [
    dispatch,
    createDownload,
    key,
    canDownload,
    directoryVersion,
    attemptCount,
  ]);

  return {
    isDownloading: status === 'downloading',
    hasFailed: status === 'failed',
    retry: () => setAttemptCount(count => count + 1),
  };
};
