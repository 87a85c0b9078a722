import compact from 'lodash/compact';

import {useAppSelector} from '../../hooks/storeHooks';
import {selectHasDownloadedCards} from '../../store/compiled/compiled.selectors';
import {selectBaseFields} from '../../store/fieldTemplates/templateDraft.selectors';
import {
  selectIsAdmin,
  selectIsOnlyMember,
} from '../../store/workspace/workspace.selectors';

const PUBLISH_STEP = {
  screenName: 'FieldBuilder',
  icon: 'format-list-checks',
  title: 'Build your scout card',
  subtitle: 'Choose its fields, then publish',
} as const;

const INVITE_STEP = {
  screenName: 'TeamSettings',
  icon: 'account-plus-outline',
  title: 'Invite your scouts',
  subtitle: 'Share your invite code',
} as const;

/** Returns what an admin has left to do before the team can scout. */
export const useSetupSteps = () => {
  const isAdmin = useAppSelector(selectIsAdmin);
  // On a new phone, the template is missing until the first download.
  const hasDownloaded = useAppSelector(selectHasDownloadedCards);
  const hasFields = useAppSelector(selectBaseFields).length > 0;
  const isOnlyMember = useAppSelector(selectIsOnlyMember);

  return isAdmin && hasDownloaded
    ? compact([!hasFields && PUBLISH_STEP, isOnlyMember && INVITE_STEP])
    : [];
};
