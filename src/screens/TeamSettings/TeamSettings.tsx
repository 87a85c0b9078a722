import {useMemo, useState} from 'react';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ScreenList} from '../../components/ScreenList';
import {
  MEMBER_ROLES,
  type Membership,
  type ScoutTeam,
} from '../../domain/scoutTeam';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectUserId} from '../../store/session/session.selectors';
import {selectMemberships} from '../../store/workspace/workspace.selectors';
import {DiscardChangesGuard} from '../shared/DiscardChangesGuard';
import {ColorsPanel} from './ColorsPanel';
import {InviteCodeBand} from './InviteCodeBand';
import {MemberDialog} from './MemberDialog';
import {MemberRow} from './MemberRow';
import {useColorDraft} from './useColorDraft';

const compareByRoleAndName = (first: Membership, second: Membership) =>
  MEMBER_ROLES.indexOf(first.role) - MEMBER_ROLES.indexOf(second.role) ||
  first.displayName.localeCompare(second.displayName);

interface Props {
  scoutTeam: ScoutTeam;
}

export const TeamSettings = ({scoutTeam}: Props) => {
  const userId = useAppSelector(selectUserId);
  const memberships = useAppSelector(selectMemberships);
  const colorDraft = useColorDraft(scoutTeam.id);
  const [openMembershipId, setOpenMembershipId] = useState<string | null>(null);
  const openMembership = memberships.find(({id}) => id === openMembershipId);

  const sections = useMemo(
    () => [
      {
        title: `Members (${memberships.length})`,
        items: [...memberships].sort(compareByRoleAndName),
      },
    ],
    [memberships],
  );

  return (
    <>
      <ScreenList
        band={<InviteCodeBand scoutTeam={scoutTeam} />}
        header={
          <ColorsPanel teamName={scoutTeam.name} colorDraft={colorDraft} />
        }
        sections={sections}
        getKey={membership => membership.id}
        renderRow={membership => (
          <MemberRow
            membership={membership}
            isCurrentUser={membership.userId === userId}
            onManage={() => setOpenMembershipId(membership.id)}
          />
        )}
      />
      {colorDraft.hasChanges && (
        <BottomBar error={colorDraft.save.errorMessage}>
          <Button
            label="Undo"
            accessibilityLabel="Undo colour changes"
            variant="tonal"
            onPress={colorDraft.discardEdits}
          />
          <Button
            label="Save"
            accessibilityLabel="Save colours"
            isLoading={colorDraft.save.isRunning}
            onPress={colorDraft.save.run}
          />
        </BottomBar>
      )}
      {openMembership && (
        <MemberDialog
          membership={openMembership}
          isCurrentUser={openMembership.userId === userId}
          onClose={() => setOpenMembershipId(null)}
        />
      )}
      <DiscardChangesGuard
        hasChanges={colorDraft.hasChanges}
        message="Your new colours haven't been saved."
      />
    </>
  );
};
