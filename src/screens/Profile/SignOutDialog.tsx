import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {signOut} from '../../store/session/session.thunks';
import {selectUnsyncedCounts} from '../../store/session/unsyncedRecords.selectors';
import {ActionDialog} from '../shared/account/ActionDialog';
import {DataLossWarning} from '../shared/account/DataLossWarning';

interface Props {
  onClose: () => void;
}

/** Asks even when everything is synced: without signal, nobody can sign in again. */
export const SignOutDialog = ({onClose}: Props) => {
  const dispatch = useAppDispatch();
  const {totalCount} = useAppSelector(selectUnsyncedCounts);
  return (
    <ActionDialog
      title="Sign out?"
      message="This removes all Pitcard data from this phone. You'll need a connection to sign in again."
      confirmLabel={totalCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
      confirmVariant={totalCount > 0 ? 'destructive' : 'primary'}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}>
      <DataLossWarning />
    </ActionDialog>
  );
};
