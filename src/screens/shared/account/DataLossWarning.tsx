import {Banner} from '../../../components/Banner';
import {useAppSelector} from '../../../hooks/storeHooks';
import {selectUnsyncedSummary} from './account.selectors';

/** Counts the unsynced records that a wipe destroys, if there are any. */
export const DataLossWarning = () => {
  const unsyncedSummary = useAppSelector(selectUnsyncedSummary);
  return unsyncedSummary ? (
    <Banner
      tone="error"
      message={`Work that hasn't uploaded will be lost for good: ${unsyncedSummary}.`}
    />
  ) : null;
};
