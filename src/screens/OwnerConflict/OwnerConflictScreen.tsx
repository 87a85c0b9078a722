import {useState} from 'react';

import {BrandLayout} from '../../components/BrandLayout';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useAppDispatch} from '../../hooks/storeHooks';
import {replaceDataOwner} from '../../store/session/session.thunks';
import {ActionDialog} from '../shared/account/ActionDialog';
import {BackToSignInButton} from '../shared/account/BackToSignInButton';
import {DataLossWarning} from '../shared/account/DataLossWarning';

/** Reveals neither the previous user's identity nor the content of their records. */
export const OwnerConflictScreen = () => {
  const dispatch = useAppDispatch();
  const [isConfirming, setConfirming] = useState(false);

  return (
    <BrandLayout>
      <EmptyState
        icon="account-switch-outline"
        title="Another account has work on this phone"
        message="It hasn't been uploaded yet. To keep it, go back and sign in with that account first.">
        <BackToSignInButton variant="primary" />
        <Button
          label="Delete that work"
          variant="destructiveTonal"
          onPress={() => setConfirming(true)}
        />
      </EmptyState>
      {isConfirming && (
        <ActionDialog
          title="Delete the other account's work?"
          message="It's only on this phone, so their team will never get it. You then continue with your own account."
          confirmLabel="Delete"
          onConfirm={() => dispatch(replaceDataOwner())}
          onClose={() => setConfirming(false)}>
          <DataLossWarning />
        </ActionDialog>
      )}
    </BrandLayout>
  );
};
