import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import type {Membership} from '../../domain/scoutTeam';
import {colors} from '../../theme/colors';
import {Avatar} from '../shared/account/Avatar';
import {ROLE_LABELS} from '../shared/account/roleLabels';

interface Props {
  membership: Membership;
  isCurrentUser: boolean;
  onManage: () => void;
}

export const MemberRow = ({
  membership: {displayName, role},
  isCurrentUser,
  onManage,
}: Props) => (
  <ListRow
    title={isCurrentUser ? `${displayName} (you)` : displayName}
    subtitle={ROLE_LABELS[role]}
    leading={<Avatar displayName={displayName} size="small" />}
    action={
      <IconButton
        icon="dots-horizontal"
        label={`Manage ${displayName}`}
        color={colors.secondaryText}
        onPress={onManage}
      />
    }
  />
);
