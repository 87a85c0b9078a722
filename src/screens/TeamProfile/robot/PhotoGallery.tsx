import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import type {Photo} from '../../../domain/photo';
import {useAppSelector} from '../../../hooks/storeHooks';
import {selectUserId} from '../../../store/session/session.selectors';
import {spacing} from '../../../theme/metrics';
import {formatCount, joinDetails} from '../../../utils/text';
import {PhotoThumbnail} from './PhotoThumbnail';

const COLUMN_COUNT = 3;
// A partly visible thumbnail shows that the row scrolls.
const SCROLLING_COLUMN_COUNT = 2.6;
const COLUMN_GAP = spacing.sm;
// Fits the "Pending" chip at a font scale of 1.3.
const COLUMN_MIN_WIDTH = 114;
// The screen's margin and the panel's padding.
const HORIZONTAL_INSET = spacing.md + spacing.lg;

interface Props {
  photos: Photo[];
}

/** One row of thumbnails, so that its height is the same for 1 photo or 30. */
export const PhotoGallery = ({photos}: Props) => {
  const rowWidth =
    useWindowDimensions().width - 2 * HORIZONTAL_INSET + COLUMN_GAP;
  const userId = useAppSelector(selectUserId);
  if (photos.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon="camera-outline"
        message="No photos yet. Tap Add photo so your team can spot this robot."
      />
    );
  }

  const hasOverflow = photos.length > COLUMN_COUNT;
  const columnWidth = Math.max(
    COLUMN_MIN_WIDTH,
    Math.floor(
      rowWidth / (hasOverflow ? SCROLLING_COLUMN_COUNT : COLUMN_COUNT),
    ),
  );

  return (
    <View style={styles.gallery}>
      <FlatList
        // Resets the scroll position when the user, not a teammate, adds a photo.
        key={photos.find(photo => photo.authorId === userId)?.id}
        horizontal
        data={photos}
        keyExtractor={photo => photo.id}
        renderItem={({item}) => (
          <View style={styles.column}>
            <PhotoThumbnail photo={item} size={columnWidth - COLUMN_GAP} />
          </View>
        )}
        getItemLayout={(_photos, index) => ({
          index,
          length: columnWidth,
          offset: index * columnWidth,
        })}
        // A thumbnail downloads its photo as it mounts, so few may mount off screen.
        initialNumToRender={COLUMN_COUNT}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      {hasOverflow && (
        <AppText variant="caption">
          {joinDetails(formatCount(photos.length, 'photo'), 'newest first')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  gallery: {gap: spacing.sm},
  list: {marginHorizontal: -spacing.lg},
  listContent: {paddingHorizontal: spacing.lg - COLUMN_GAP / 2},
  column: {paddingHorizontal: COLUMN_GAP / 2},
});
