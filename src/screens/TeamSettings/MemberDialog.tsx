import {useState} from 'react';

import {Button} from '../../components/Button';
import {NoticeDialog} from '../../components/NoticeDialog';
import type {MemberRole, Membership} from '../../domain/scoutTeam';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectIsLastAdmin} from '../../store/workspace/workspace.selectors';
import {formatDayAndTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {ROLE_LABELS} from '../shared/account/roleLabels';
import {RemoveMemberDialog} from './RemoveMemberDialog';
import {RoleChangeDialog} from './RoleChangeDialog';

interface Props {
  membership: Membership;
  isCurrentUser: boolean;
  onClose: () => void;
}

/** Offers the actions on one member, and then confirms the chosen one. */
export const MemberDialog = (props: Props) => {
  const {membership, isCurrentUser, onClose} = props;
  const {displayName, role, joinedAt} = membership;
  const isLastAdmin = useAppSelector(selectIsLastAdmin);
  const [requestedRole, setRequestedRole] = useState<MemberRole | null>(null);
  const [isRemoving, setRemoving] = useState(false);

  if (requestedRole) {
    return <RoleChangeDialog {...props} role={requestedRole} />;
  }
  if (isRemoving) {
    return <RemoveMemberDialog membership={membership} onClose={onClose} />;
  }
  if (isCurrentUser && isLastAdmin) {
    return (
      <NoticeDialog
        title="You're the only admin"
        message="A team needs one. Make someone else an admin before you become a scout or leave."
        onClose={onClose}
      />
    );
  }
  return (
    <NoticeDialog
      title={displayName}
      message={joinDetails(
        ROLE_LABELS[role],
        `joined ${formatDayAndTime(joinedAt)}`,
      )}
      onClose={onClose}>
      <Button
        label={role === 'admin' ? 'Make scout' : 'Make admin'}
        onPress={() => setRequestedRole(role === 'admin' ? 'scout' : 'admin')}
      />
      {/* The user leaves from Profile, which warns about their unsynced records. */}
      {!isCurrentUser && (
        <Button
          label="Remove from team"
          variant="destructiveTonal"
          onPress={() => setRemoving(true)}
        />
      )}
    </NoticeDialog>
  );
};
