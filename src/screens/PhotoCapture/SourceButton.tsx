import {Button, type ButtonVariant} from '../../components/Button';
import type {IconName} from '../../components/Icon';
import type {PhotoSource} from '../../services/deviceServices';
import type {PhotoPickerState} from './usePhotoPicker';

const SOURCE_ICONS: Record<PhotoSource, IconName> = {
  camera: 'camera-outline',
  library: 'image-multiple-outline',
};

interface Props {
  picker: PhotoPickerState;
  source: PhotoSource;
  label: string;
  variant?: ButtonVariant;
}

export const SourceButton = ({picker, source, ...buttonProps}: Props) => (
  <Button
    {...buttonProps}
    icon={SOURCE_ICONS[source]}
    isLoading={
      picker.activeSource === source ||
      (source === 'camera' && picker.cameraPermission === 'requesting')
    }
    onPress={() => picker.pickPhoto(source)}
  />
);
