import {ActivityIndicator, ScrollView, StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import type {PhotoFileFailure} from '../../hooks/usePhotoFile';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {FILE_FAILURES} from '../shared/photo/photoDescriptions';

interface Props {
  status: 'loading' | PhotoFileFailure;
  onRetry: () => void;
}

export const PhotoPlaceholder = ({status, onRetry}: Props) => {
  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label="Loading photo"
        size="large"
        color={colors.white}
        style={styles.content}
      />
    );
  }

  const {icon, message, canRetry} = FILE_FAILURES[status];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      <Icon name={icon} size={40} color={colors.headerSecondaryText} />
      <AppText aria-live="polite" color={colors.white} align="center">
        {message}
      </AppText>
      {canRetry && (
        <Button label="Try again" variant="outlined" onPress={onRetry} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
});
