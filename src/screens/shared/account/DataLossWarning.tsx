import {Banner} from '../../../components/Banner';
import {useAppSelector} from '../../../hooks/storeHooks';
import {selectUnsyncedSummary} from '../../../store/session/unsyncedRecords.selectors';

interface Props {
  /** Restricts the count to one workspace. */
  scoutTeamId?: string;
}

/** Counts the unsynced records that a wipe destroys, if there are any. */
export const DataLossWarning = ({scoutTeamId}: Props) => {
  const unsyncedSummary = useAppSelector(state =>
    selectUnsyncedSummary(state, scoutTeamId),
  );
  return unsyncedSummary ? (
    <Banner
      tone="error"
      message={`Work that hasn't uploaded will be lost for good: ${unsyncedSummary}.`}
    />
  ) : null;
};
