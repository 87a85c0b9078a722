import {Banner} from '../../components/Banner';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectDataOwner} from '../../store/session/session.selectors';
import {selectUnsyncedSummary} from '../../store/session/unsyncedRecords.selectors';

/** Shown after a revoked sign-in. Anyone may hold the phone, so it names no account. */
export const UnsyncedWorkBanner = () => {
  const dataOwner = useAppSelector(selectDataOwner);
  const unsyncedSummary = useAppSelector(selectUnsyncedSummary);
  return dataOwner && unsyncedSummary ? (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      message={`You were signed out, but your work is safe on this phone (${unsyncedSummary}). Sign in with the same account to upload it.`}
    />
  ) : null;
};
