import {useEffect, useState} from 'react';

import type {AppServices} from '../services/appServices';
import {type AppRuntime, openStore} from '../store/openStore';
import {startSync} from '../sync/startSync';

/** Opens the store, and syncs for as long as the caller is mounted. */
export const useAppRuntime = (services: AppServices) => {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [hasOpenFailed, setOpenFailed] = useState(false);

  useEffect(() => {
    if (!hasOpenFailed) {
      openStore(services).then(setRuntime, () => setOpenFailed(true));
    }
  }, [services, hasOpenFailed]);

  useEffect(() => (runtime ? startSync(runtime) : undefined), [runtime]);

  return {runtime, hasOpenFailed, retryOpen: () => setOpenFailed(false)};
};
