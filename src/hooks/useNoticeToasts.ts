import {useEffect} from 'react';

import {showToast} from '../components/ToastHost';
import {selectNotices} from '../store/syncStatus/syncStatus.selectors';
import {useAppSelector} from './storeHooks';

/** Shows the newest notice once. Sync status lists all of them until dismissed. */
export const useNoticeToasts = () => {
  const notices = useAppSelector(selectNotices);

  useEffect(() => {
    const newestNotice = notices.at(-1);
    if (newestNotice) {
      showToast('warning', newestNotice);
    }
  }, [notices]);
};
