import {useState} from 'react';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {HeaderIconButton} from '../../components/HeaderIconButton';
import {showErrorToast, showToast} from '../../components/ToastHost';
import type {Photo} from '../../domain/photo';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {deletePhoto} from '../../store/photos/photos.thunks';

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
    <>
      <HeaderIconButton
        icon="trash-can-outline"
        label="Delete"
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
    </>
  );
};
