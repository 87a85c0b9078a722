import {useEffect} from 'react';

import {showToast} from '../components/ToastHost';
import {setShownNoticeCount} from '../store/syncStatus/notices.slice';
import {
  selectNotices,
  selectShownNoticeCount,
} from '../store/syncStatus/syncStatus.selectors';
import {useAppDispatch, useAppSelector} from './storeHooks';

/** Shows each notice once, across launches. Sync status lists all of them until dismissed. */
export const useNoticeToasts = () => {
  const dispatch = useAppDispatch();
  const notices = useAppSelector(selectNotices);
  const shownCount = useAppSelector(selectShownNoticeCount);

  useEffect(() => {
    if (shownCount < notices.length) {
      notices.slice(shownCount).forEach(notice => showToast('warning', notice));
      dispatch(setShownNoticeCount(notices.length));
    }
  }, [dispatch, notices, shownCount]);
};
