import {StyleSheet, View} from 'react-native';

import type {Photo} from '../../domain/photo';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectTeam} from '../../store/directory/directory.selectors';
import {selectSyncState} from '../../store/syncQueue/syncQueue.selectors';
import {selectCanModify} from '../../store/workspace/workspace.selectors';
import {colors} from '../../theme/colors';
import {radius} from '../../theme/metrics';
import {formatTeamTitle} from '../../utils/text';
import {formatPhotoTitle} from '../shared/photo/photoDescriptions';
import {SignedInLayout} from '../shared/SignedInLayout';
import {DeletePhotoButton} from './DeletePhotoButton';
import {PhotoDetailsSheet} from './PhotoDetailsSheet';
import {PhotoPager} from './PhotoPager';

interface Props {
  photo: Photo;
  onSelect: (photoId: string) => void;
}

export const PhotoViewer = ({photo, onSelect}: Props) => {
  const team = useAppSelector(state => selectTeam(state, photo.teamNumber));
  // A failed photo offers Discard instead.
  const canDelete = useAppSelector(
    state =>
      selectCanModify(state, photo) &&
      selectSyncState(state, 'photo', photo.id) !== 'failed',
  );

  return (
    <SignedInLayout
      title={formatPhotoTitle(photo)}
      subtitle={formatTeamTitle(team)}
      headerAction={canDelete && <DeletePhotoButton photo={photo} />}>
      <View style={styles.body}>
        <PhotoPager photo={photo} onSelect={onSelect} />
        <PhotoDetailsSheet photo={photo} />
      </View>
    </SignedInLayout>
  );
};

const styles = StyleSheet.create({
  body: {flex: 1, paddingTop: radius.header, backgroundColor: colors.black},
});
