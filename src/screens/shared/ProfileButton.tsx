import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

/** The header action that opens Profile. */
export const ProfileButton = () => {
  const navigation = useAppNavigation();
  return (
    <View style={styles.button}>
      <IconButton
        icon="account-circle-outline"
        iconSize={30}
        label="Profile"
        color={colors.white}
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  button: {marginRight: -spacing.sm},
});
