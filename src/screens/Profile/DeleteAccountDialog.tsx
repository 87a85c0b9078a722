import {showToast} from '../../components/ToastHost';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {deleteAccount} from '../../store/session/session.thunks';
import {
  selectIsLastAdmin,
  selectIsOnlyMember,
} from '../../store/workspace/workspace.selectors';
import {ActionDialog} from '../shared/account/ActionDialog';
import {DataLossWarning} from '../shared/account/DataLossWarning';
import {OfflineBanner} from '../shared/account/OfflineBanner';
import {LastAdminDialog} from './LastAdminDialog';

interface Props {
  teamName: string;
  onClose: () => void;
}

export const DeleteAccountDialog = ({teamName, onClose}: Props) => {
  const dispatch = useAppDispatch();
  const isOnlyMember = useAppSelector(selectIsOnlyMember);
  const isLastAdmin = useAppSelector(selectIsLastAdmin);

  const confirmDeletion = async () => {
    await dispatch(deleteAccount({deleteWorkspace: isOnlyMember}));
    showToast('success', 'Your account has been deleted.');
  };

  if (isLastAdmin && !isOnlyMember) {
    return <LastAdminDialog onClose={onClose} />;
  }
  return (
    <ActionDialog
      title={
        isOnlyMember ? 'Delete your account and team?' : 'Delete your account?'
      }
      message={
        isOnlyMember
          ? `You're the only member of ${teamName}, so the team is deleted too, with all its cards, photos and fields. This can't be undone.`
          : "Your name and e-mail address are deleted. Cards you uploaded stay with their team, credited to “Former member”. This can't be undone."
      }
      confirmLabel={isOnlyMember ? 'Delete both' : 'Delete'}
      onConfirm={confirmDeletion}
      onClose={onClose}>
      <DataLossWarning />
      <OfflineBanner />
    </ActionDialog>
  );
};
