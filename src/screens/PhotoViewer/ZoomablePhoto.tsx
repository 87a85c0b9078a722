import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  fitContainer,
  type PanGestureEvent,
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

import type {Photo} from '../../domain/photo';
import {usePhotoFile} from '../../hooks/usePhotoFile';
import {formatPhotoLabel} from '../shared/photo/photoDescriptions';
import {PhotoImage} from '../shared/photo/PhotoImage';
import {PhotoPlaceholder} from './PhotoPlaceholder';

// A 1600 px photo then has about one pixel per point.
const MAX_SCALE = 4;
const SWIPE_MIN_DISTANCE = 60;

interface Props {
  photo: Photo;
  onSwipe: (direction: 'left' | 'right') => void;
}

/** Fills its parent. A pinch or a double tap zooms. */
export const ZoomablePhoto = ({photo, onSwipe}: Props) => {
  const {file, retryLoad, markUnreadable} = usePhotoFile(photo);
  const [viewportSize, setViewportSize] = useState({width: 0, height: 0});
  const zoomRef = useRef<ResumableZoomRefType>(null);

  // The library's own `onSwipe` runs on the UI thread, and only for a flick.
  const detectSwipe = ({translationX, translationY}: PanGestureEvent) => {
    const isZoomed = zoomRef.current?.getState().scale !== 1;
    const minDistance = Math.max(SWIPE_MIN_DISTANCE, Math.abs(translationY));
    if (!isZoomed && Math.abs(translationX) > minDistance) {
      onSwipe(translationX < 0 ? 'left' : 'right');
    }
  };

  return (
    <View
      onLayout={({nativeEvent}) => setViewportSize(nativeEvent.layout)}
      style={styles.viewport}>
      {file.status === 'loaded' ? (
        <ResumableZoom
          ref={zoomRef}
          extendGestures
          maxScale={MAX_SCALE}
          onPanEnd={detectSwipe}>
          <PhotoImage
            accessible
            accessibilityLabel={formatPhotoLabel(photo)}
            uri={file.uri}
            // A bitmap of the view's size would blur when zoomed.
            allowDownscaling={false}
            onError={markUnreadable}
            style={fitContainer(photo.width / photo.height, viewportSize)}
          />
        </ResumableZoom>
      ) : (
        <PhotoPlaceholder status={file.status} onRetry={retryLoad} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
});
