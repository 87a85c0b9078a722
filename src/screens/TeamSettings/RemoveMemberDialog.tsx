import {showToast} from '../../components/ToastHost';
import type {Membership} from '../../domain/scoutTeam';
import {useAppDispatch} from '../../hooks/storeHooks';
import {sendRequest} from '../../store/session/sendRequest';
import {ActionDialog} from '../shared/account/ActionDialog';
import {OfflineBanner} from '../shared/account/OfflineBanner';

interface Props {
  membership: Membership;
  onClose: () => void;
}

export const RemoveMemberDialog = ({membership, onClose}: Props) => {
  const dispatch = useAppDispatch();
  const {scoutTeamId, userId, displayName} = membership;

  const removeMember = async () => {
    await dispatch(
      sendRequest(({memberships}) =>
        memberships.removeMember({scoutTeamId, userId}),
      ),
    );
    showToast('success', `${displayName} was removed. The invite code is new.`);
  };

  return (
    <ActionDialog
      title={`Remove ${displayName}?`}
      message="They lose access at once, and can't upload what is still on their phone. Their cards stay, credited to “Former member”, and the invite code changes."
      confirmLabel="Remove"
      onConfirm={removeMember}
      onClose={onClose}>
      <OfflineBanner />
    </ActionDialog>
  );
};
