import {memo} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {SyncStateChip} from '../../../components/SyncStateChip';
import {Touchable} from '../../../components/Touchable';
import type {Photo} from '../../../domain/photo';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {usePhotoFile} from '../../../hooks/usePhotoFile';
import {selectSyncState} from '../../../store/syncQueue/syncQueue.selectors';
import {colors} from '../../../theme/colors';
import {radius, spacing} from '../../../theme/metrics';
import {joinDetails} from '../../../utils/text';
import {
  FILE_FAILURES,
  formatPhotoLabel,
} from '../../shared/photo/photoDescriptions';
import {PhotoImage} from '../../shared/photo/PhotoImage';

interface Props {
  photo: Photo;
  size: number;
}

export const PhotoThumbnail = memo(({photo, size}: Props) => {
  const navigation = useAppNavigation();
  const syncState = useAppSelector(state =>
    selectSyncState(state, 'photo', photo.id),
  );
  const {file, markUnreadable} = usePhotoFile(photo);
  const failure =
    file.status === 'loaded' || file.status === 'loading'
      ? null
      : FILE_FAILURES[file.status];

  return (
    <Touchable
      aria-label={joinDetails(
        formatPhotoLabel(photo),
        syncState,
        failure?.label,
      )}
      aria-busy={file.status === 'loading'}
      onPress={() => navigation.navigate('PhotoViewer', {photoId: photo.id})}
      style={[styles.thumbnail, {width: size, height: size}]}>
      {file.status === 'loaded' && (
        <PhotoImage
          uri={file.uri}
          onError={markUnreadable}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.placeholder}>
        {file.status === 'loading' && (
          <ActivityIndicator color={colors.secondaryText} />
        )}
        {failure && (
          <>
            <Icon name={failure.icon} size={28} color={colors.secondaryText} />
            <AppText variant="caption" align="center">
              {failure.label}
            </AppText>
          </>
        )}
      </View>
      {syncState !== 'synced' && (
        <View style={styles.syncState}>
          <SyncStateChip syncState={syncState} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  thumbnail: {
    overflow: 'hidden',
    padding: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.divider,
  },
  placeholder: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  syncState: {alignSelf: 'flex-start'},
});
