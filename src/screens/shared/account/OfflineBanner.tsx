import {Banner} from '../../../components/Banner';
import {useAppSelector} from '../../../hooks/storeHooks';
import {selectIsOnline} from '../../../store/syncStatus/syncStatus.selectors';

/** While the device is offline, says that the action beside it cannot be queued. */
export const OfflineBanner = () =>
  useAppSelector(selectIsOnline) ? null : (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message="You're offline, and this needs a connection."
    />
  );
