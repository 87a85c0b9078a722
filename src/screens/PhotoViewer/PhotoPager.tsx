import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import type {Photo} from '../../domain/photo';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectTeamPhotos} from '../../store/photos/photos.selectors';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {ZoomablePhoto} from './ZoomablePhoto';

interface Props {
  photo: Photo;
  onSelect: (photoId: string) => void;
}

/** Shows `photo`. A swipe or an arrow selects its neighbour in the team's gallery. */
export const PhotoPager = ({photo, onSelect}: Props) => {
  const teamPhotos = useAppSelector(state =>
    selectTeamPhotos(state, photo.season, photo.teamNumber),
  );
  // An unsynced photo of a former workspace is in no gallery.
  const photoIds = teamPhotos.some(({id}) => id === photo.id)
    ? teamPhotos.map(({id}) => id)
    : [photo.id];
  const index = photoIds.indexOf(photo.id);
  const previousId = photoIds[index - 1];
  const nextId = photoIds[index + 1];

  const selectIfPresent = (photoId?: string) => photoId && onSelect(photoId);

  const renderArrow = (label: string, icon: IconName, photoId?: string) => (
    <IconButton
      label={label}
      icon={icon}
      iconSize={28}
      color={photoId ? colors.white : colors.secondaryText}
      disabled={!photoId}
      onPress={() => selectIfPresent(photoId)}
    />
  );

  return (
    <>
      <ZoomablePhoto
        key={photo.id}
        photo={photo}
        onSwipe={direction =>
          selectIfPresent(direction === 'left' ? nextId : previousId)
        }
      />
      {photoIds.length > 1 && (
        <View style={styles.controls}>
          {renderArrow('Previous photo', 'chevron-left', previousId)}
          <AppText
            aria-live="polite"
            variant="secondaryLabel"
            color={colors.white}>
            {`${index + 1} of ${photoIds.length}`}
          </AppText>
          {renderArrow('Next photo', 'chevron-right', nextId)}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
});
