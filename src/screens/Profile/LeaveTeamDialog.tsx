import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {selectIsLastAdmin} from '../../store/workspace/workspace.selectors';
import {leaveScoutTeam} from '../../store/workspace/workspace.thunks';
import {ActionDialog} from '../shared/account/ActionDialog';
import {DataLossWarning} from '../shared/account/DataLossWarning';
import {OfflineBanner} from '../shared/account/OfflineBanner';
import {LastAdminDialog} from './LastAdminDialog';

interface Props {
  scoutTeamId: string;
  teamName: string;
  onClose: () => void;
}

export const LeaveTeamDialog = ({scoutTeamId, teamName, onClose}: Props) => {
  const dispatch = useAppDispatch();
  const isLastAdmin = useAppSelector(selectIsLastAdmin);

  if (isLastAdmin) {
    return <LastAdminDialog onClose={onClose} />;
  }
  return (
    <ActionDialog
      title={`Leave ${teamName}?`}
      message="Your uploaded cards stay with the team, credited to “Former member”. You'll need an invite code to come back."
      confirmLabel="Leave"
      onConfirm={() => dispatch(leaveScoutTeam())}
      onClose={onClose}>
      <DataLossWarning scoutTeamId={scoutTeamId} />
      <OfflineBanner />
    </ActionDialog>
  );
};
