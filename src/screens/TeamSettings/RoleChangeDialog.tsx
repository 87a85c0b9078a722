import type {MemberRole, Membership} from '../../domain/scoutTeam';
import {useAppDispatch} from '../../hooks/storeHooks';
import {sendRequest} from '../../store/session/sendRequest';
import {ActionDialog} from '../shared/account/ActionDialog';
import {OfflineBanner} from '../shared/account/OfflineBanner';

interface Props {
  membership: Membership;
  role: MemberRole;
  isCurrentUser: boolean;
  onClose: () => void;
}

const getDialogTexts = ({membership, role, isCurrentUser}: Props) => {
  if (role === 'admin') {
    return {
      title: `Make ${membership.displayName} an admin?`,
      message:
        "They'll be able to edit any card, change the fields and colours, and remove members, including you.",
    };
  }
  return isCurrentUser
    ? {
        title: 'Make yourself a scout?',
        message:
          "You'll lose Team settings and Field builder. Only another admin can give them back.",
      }
    : {
        title: `Make ${membership.displayName} a scout?`,
        message:
          "They'll keep scouting, but lose Team settings and Field builder.",
      };
};

export const RoleChangeDialog = (props: Props) => {
  const dispatch = useAppDispatch();
  const {membership, role, onClose} = props;
  const {scoutTeamId, userId} = membership;

  const changeRole = () =>
    dispatch(
      sendRequest(({memberships}) =>
        memberships.setMemberRole({scoutTeamId, userId, role}),
      ),
    );

  return (
    <ActionDialog
      {...getDialogTexts(props)}
      confirmLabel="Change role"
      confirmVariant="primary"
      onConfirm={changeRole}
      onClose={onClose}>
      <OfflineBanner />
    </ActionDialog>
  );
};
