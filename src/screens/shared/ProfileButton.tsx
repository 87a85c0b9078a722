import {HeaderIconButton} from '../../components/HeaderIconButton';
import {useAppNavigation} from '../../hooks/useAppNavigation';

export const ProfileButton = () => {
  const navigation = useAppNavigation();
  return (
    <HeaderIconButton
      icon="account-circle-outline"
      label="Profile"
      onPress={() => navigation.navigate('Profile')}
    />
  );
};
