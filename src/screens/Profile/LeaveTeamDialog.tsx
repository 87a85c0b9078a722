import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {leaveScoutTeam} from '../../store/workspace/workspace.thunks';
import {selectIsLastAdmin} from '../shared/account/account.selectors';
import {ActionDialog} from '../shared/account/ActionDialog';
import {DataLossWarning} from '../shared/account/DataLossWarning';
import {OfflineBanner} from '../shared/account/OfflineBanner';
import {LastAdminDialog} from './LastAdminDialog';

interface Props {
  teamName: string;
  onClose: () => void;
}

export const LeaveTeamDialog = ({teamName, onClose}: Props) => {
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
      <DataLossWarning />
      <OfflineBanner />
    </ActionDialog>
  );
};
