import {useLayoutEffect} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {ScreenScroll} from '../../components/ScreenScroll';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectPhoto} from '../../store/photos/photos.selectors';
import type {ScreenProps} from '../../types/navigation';
import {SignedInLayout} from '../shared/SignedInLayout';
import {PhotoViewer} from './PhotoViewer';

export const PhotoViewerScreen = ({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>) => {
  const photo = useAppSelector(state =>
    selectPhoto(state, route.params.photoId),
  );

  // From iOS 26 a swipe anywhere goes back by default, which would end a pan.
  useLayoutEffect(
    () => navigation.setOptions({fullScreenGestureEnabled: false}),
    [navigation],
  );

  if (photo) {
    return (
      <PhotoViewer
        photo={photo}
        onSelect={photoId => navigation.setParams({photoId})}
      />
    );
  }
  return (
    <SignedInLayout title="Photo">
      <ScreenScroll>
        <EmptyState
          icon="trash-can-outline"
          title="This photo was deleted"
          message="Go back to see the team's other photos."
        />
      </ScreenScroll>
    </SignedInLayout>
  );
};
