import {Button} from '../../components/Button';
import {NoticeDialog} from '../../components/NoticeDialog';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {selectIsOnlyMember} from '../../store/workspace/workspace.selectors';

interface Props {
  onClose: () => void;
}

export const LastAdminDialog = ({onClose}: Props) => {
  const navigation = useAppNavigation();
  const isOnlyMember = useAppSelector(selectIsOnlyMember);

  const openTeamSettings = () => {
    onClose();
    navigation.navigate('TeamSettings');
  };

  return (
    <NoticeDialog
      title="Your team needs an admin"
      message={
        isOnlyMember
          ? "You're its only member. Invite someone and make them an admin first, or delete your account to delete the team too."
          : "You're its only admin. Make someone else an admin before you go."
      }
      onClose={onClose}>
      <Button
        label={isOnlyMember ? 'Invite someone' : 'Choose an admin'}
        onPress={openTeamSettings}
      />
    </NoticeDialog>
  );
};
