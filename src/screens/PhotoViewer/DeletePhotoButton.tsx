import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {showErrorToast, showToast} from '../../components/ToastHost';
import type {Photo} from '../../domain/photo';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {deletePhoto} from '../../store/photos/photos.thunks';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

interface Props {
  photo: Photo;
}

/** The header action that deletes `photo`, after a confirmation. */
export const DeletePhotoButton = ({photo}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isConfirming, setConfirming] = useState(false);

  const confirmDeletion = () => {
    navigation.goBack();
    dispatch(deletePhoto(photo)).then(
      () => showToast('success', 'Photo deleted'),
      showErrorToast,
    );
  };

  return (
    <View style={styles.button}>
      <IconButton
        icon="trash-can-outline"
        iconSize={26}
        label="Delete"
        color={colors.white}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this photo?"
          message="It will be removed for the whole team."
          confirmLabel="Delete photo"
          onConfirm={confirmDeletion}
          onCancel={() => setConfirming(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  button: {marginRight: -spacing.sm},
});
