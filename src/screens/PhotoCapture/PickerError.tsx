import {Banner} from '../../components/Banner';
import type {PhotoPickerState} from './usePhotoPicker';

interface Props {
  picker: PhotoPickerState;
}

/** The reason why the last pick failed, if it did. */
export const PickerError = ({
  picker: {errorMessage, isLibraryDenied, openSettings},
}: Props) =>
  errorMessage ? (
    <Banner
      tone="error"
      message={errorMessage}
      action={
        isLibraryDenied ? {label: 'Settings', onPress: openSettings} : undefined
      }
    />
  ) : null;
