import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FAILURE_MESSAGES} from '../../services/errorMessages';
import {PickerError} from './PickerError';
import {SourceButton} from './SourceButton';
import type {PhotoPickerState} from './usePhotoPicker';

interface Props {
  picker: PhotoPickerState;
}

/** Offers the camera and the library, or the denied state, before the first pick. */
export const SourcePanel = ({picker}: Props) =>
  picker.cameraPermission === 'denied' ? (
    <EmptyState icon="camera-off-outline" title={FAILURE_MESSAGES.cameraDenied}>
      <PickerError picker={picker} />
      <SourceButton
        picker={picker}
        source="library"
        label="Choose from library"
      />
      <Button
        label="Open settings"
        variant="tonal"
        onPress={picker.openSettings}
      />
    </EmptyState>
  ) : (
    <EmptyState icon="camera-outline" title="Get the team number in the shot">
      <PickerError picker={picker} />
      <SourceButton picker={picker} source="camera" label="Take photo" />
      <SourceButton
        picker={picker}
        source="library"
        label="Choose from library"
        variant="tonal"
      />
    </EmptyState>
  );
