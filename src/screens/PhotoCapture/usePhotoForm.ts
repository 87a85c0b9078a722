import {useFormik} from 'formik';
import {useState} from 'react';

import {showToast} from '../../components/ToastHost';
import {type Photo, photoSchema} from '../../domain/photo';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {savePhoto} from '../../store/photos/photos.thunks';
import type {PickedPhoto} from './usePhotoPicker';

export type PhotoDetails = Pick<Photo, 'tag' | 'caption'>;

const detailsSchema = photoSchema.pick(['tag', 'caption']);

export const usePhotoForm = (
  subject: Pick<Photo, 'eventKey' | 'season' | 'teamNumber'>,
  pickedPhoto: PickedPhoto | null,
) => {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const [isSaved, setSaved] = useState(false);

  const form = useFormik<PhotoDetails>({
    initialValues: {tag: 'robot', caption: ''},
    // Formik validates an empty string as undefined.
    validationSchema: detailsSchema.partial(),
    onSubmit: async values => {
      if (!pickedPhoto) {
        return;
      }
      await dispatch(
        savePhoto({
          id: pickedPhoto.id,
          ...pickedPhoto.size,
          ...subject,
          ...detailsSchema.cast(values),
        }),
      );
      haptics.playSuccess();
      showToast('success', 'Photo saved');
      setSaved(true);
    },
  });

  return {form, isSaved};
};
