import {StyleSheet, View} from 'react-native';

import {BrandLayout} from '../../components/BrandLayout';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {resumeSync} from '../../store/syncQueue/syncQueue.slice';
import {selectSyncPhase} from '../../store/syncStatus/syncStatus.selectors';
import {spacing} from '../../theme/metrics';
import {BackToSignInButton} from '../shared/account/BackToSignInButton';

/** After the first sign-in on a phone, only the server knows the user's workspace. */
export const ProfileLoadingScreen = () => {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectSyncPhase);

  return (
    <BrandLayout>
      <View style={styles.content}>
        {phase === 'offline' || phase === 'unreachable' ? (
          <EmptyState
            icon="cloud-off-outline"
            title="No connection"
            message="You're signed in. Connect once to find your team, and Pitcard works offline after that.">
            <Button
              label="Retry"
              icon="refresh"
              onPress={() => dispatch(resumeSync())}
            />
          </EmptyState>
        ) : (
          <LoadingState message="Finding your team…" />
        )}
        <BackToSignInButton variant="band" />
      </View>
    </BrandLayout>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});
