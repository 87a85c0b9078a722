import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Band} from '../../components/Band';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import type {ScoutTeam} from '../../domain/scoutTeam';
import {typography} from '../../theme/fonts';
import {BUTTON_HEIGHT, spacing} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';
import {InviteCodeActions} from './InviteCodeActions';
import {useInviteCode} from './useInviteCode';

interface Props {
  scoutTeam: ScoutTeam;
}

export const InviteCodeBand = ({scoutTeam}: Props) => {
  const {onPrimary} = usePalette();
  const {inviteCode, retrySubscription, regenerateCode} = useInviteCode(
    scoutTeam.id,
  );

  return (
    <Band>
      <AppText role="heading" color={onPrimary} align="center">
        Invite code
      </AppText>
      <View aria-live="polite" style={styles.content}>
        {inviteCode.status === 'loading' && (
          <ActivityIndicator
            aria-label="Loading the invite code"
            size="large"
            color={onPrimary}
          />
        )}
        {inviteCode.status === 'offline' && (
          <View style={styles.notice}>
            <Icon name="cloud-off-outline" size={36} color={onPrimary} />
            <AppText variant="label" color={onPrimary} align="center">
              Connect to see and share the code.
            </AppText>
          </View>
        )}
        {inviteCode.status === 'failed' && (
          <View style={styles.notice}>
            <AppText variant="label" color={onPrimary} align="center">
              Couldn't load the code.
            </AppText>
            <Button
              label="Try again"
              icon="refresh"
              variant="accent"
              onPress={retrySubscription}
            />
          </View>
        )}
        {inviteCode.status === 'ready' && (
          <>
            <AppText
              selectable
              // Screen readers would otherwise pronounce the code as a word.
              aria-label={[...inviteCode.code].join(' ')}
              variant="display"
              color={onPrimary}
              align="center"
              maxFontSizeMultiplier={1.3}
              style={styles.code}>
              {inviteCode.code}
            </AppText>
            <InviteCodeActions
              teamName={scoutTeam.name}
              code={inviteCode.code}
              onRegenerate={regenerateCode}
            />
          </>
        )}
      </View>
    </Band>
  );
};

const styles = StyleSheet.create({
  // As tall as the code and its buttons, so that nothing moves when they arrive.
  content: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: typography.display.lineHeight + spacing.xs + BUTTON_HEIGHT,
  },
  notice: {alignItems: 'center', gap: spacing.sm},
  code: {letterSpacing: 6},
});
