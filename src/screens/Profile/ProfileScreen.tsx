import {useState} from 'react';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ListPanel} from '../../components/ListPanel';
import {MenuRow} from '../../components/MenuRow';
import {ScreenScroll} from '../../components/ScreenScroll';
import {useAppSelector} from '../../hooks/storeHooks';
import {
  selectAuthUser,
  selectProfile,
} from '../../store/session/session.selectors';
import {
  selectIsAdmin,
  selectScoutTeam,
} from '../../store/workspace/workspace.selectors';
import type {ScreenProps} from '../../types/navigation';
import {joinDetails} from '../../utils/text';
import {DirectoryCredit} from '../shared/DirectoryCredit';
import {SignedInLayout} from '../shared/SignedInLayout';
import {DeleteAccountDialog} from './DeleteAccountDialog';
import {DisplayNameDialog} from './DisplayNameDialog';
import {LeaveTeamDialog} from './LeaveTeamDialog';
import {ProfileBand} from './ProfileBand';
import {SignOutDialog} from './SignOutDialog';

type DialogName = 'displayName' | 'signOut' | 'leaveTeam' | 'deleteAccount';

export const ProfileScreen = ({navigation}: ScreenProps<'Profile'>) => {
  const authUser = useAppSelector(selectAuthUser);
  const profile = useAppSelector(selectProfile);
  const scoutTeam = useAppSelector(selectScoutTeam);
  const isAdmin = useAppSelector(selectIsAdmin);
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const closeDialog = () => setOpenDialog(null);

  // Empty until the user first creates or joins a workspace.
  const displayName = profile?.displayName ?? '';
  const teamName = scoutTeam?.name ?? 'your team';

  return (
    <SignedInLayout
      title="Profile"
      subtitle={joinDetails(scoutTeam?.name, scoutTeam?.teamNumber)}>
      <ScreenScroll band={<ProfileBand displayName={displayName} />}>
        {isAdmin && (
          <ListPanel title="Manage your team">
            <MenuRow
              icon="account-group-outline"
              title="Team settings"
              subtitle="Invite code, colours and members"
              onPress={() => navigation.navigate('TeamSettings')}
            />
            <MenuRow
              icon="format-list-checks"
              title="Field builder"
              subtitle="What your scout cards ask"
              onPress={() => navigation.navigate('FieldBuilder')}
            />
          </ListPanel>
        )}
        <ListPanel title="Account">
          {displayName !== '' && (
            <MenuRow
              icon="pencil-outline"
              title="Display name"
              subtitle={displayName}
              onPress={() => setOpenDialog('displayName')}
            />
          )}
          <MenuRow
            icon="email-outline"
            title="E-mail"
            subtitle={authUser?.email}
          />
        </ListPanel>
        <ListPanel>
          {profile?.scoutTeamId && (
            <MenuRow
              isDestructive
              icon="exit-run"
              title="Leave team"
              onPress={() => setOpenDialog('leaveTeam')}
            />
          )}
          <MenuRow
            isDestructive
            icon="trash-can-outline"
            title="Delete account"
            onPress={() => setOpenDialog('deleteAccount')}
          />
        </ListPanel>
        <DirectoryCredit />
      </ScreenScroll>
      <BottomBar>
        <Button
          label="Sign out"
          icon="logout"
          variant="tonal"
          onPress={() => setOpenDialog('signOut')}
        />
      </BottomBar>
      {openDialog === 'displayName' && (
        <DisplayNameDialog currentName={displayName} onClose={closeDialog} />
      )}
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'leaveTeam' && profile?.scoutTeamId && (
        <LeaveTeamDialog
          scoutTeamId={profile.scoutTeamId}
          teamName={teamName}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'deleteAccount' && (
        <DeleteAccountDialog teamName={teamName} onClose={closeDialog} />
      )}
    </SignedInLayout>
  );
};
