import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Band} from '../../components/Band';
import {useAppSelector} from '../../hooks/storeHooks';
import type {RootState} from '../../store/rootReducer';
import {selectScoutTeamId} from '../../store/session/session.selectors';
import {selectIsAdmin} from '../../store/workspace/workspace.selectors';
import {spacing} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';
import {Avatar} from '../shared/account/Avatar';
import {ROLE_LABELS} from '../shared/account/roleLabels';

const selectRoleDescription = (state: RootState) => {
  if (!selectScoutTeamId(state)) {
    return 'Not in a team';
  }
  return ROLE_LABELS[selectIsAdmin(state) ? 'admin' : 'scout'];
};

interface Props {
  displayName: string;
}

export const ProfileBand = ({displayName}: Props) => {
  const {onPrimary} = usePalette();
  const roleDescription = useAppSelector(selectRoleDescription);
  return (
    <Band>
      <View style={styles.identity}>
        <Avatar displayName={displayName} size="large" />
        <View style={styles.texts}>
          <AppText variant="title" color={onPrimary}>
            {displayName || 'Welcome to Pitcard'}
          </AppText>
          <AppText color={onPrimary}>{roleDescription}</AppText>
        </View>
      </View>
    </Band>
  );
};

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  texts: {flex: 1},
});
