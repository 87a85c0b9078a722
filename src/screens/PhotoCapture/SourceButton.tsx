import {useWindowDimensions} from 'react-native';

import {Button, type ButtonVariant} from '../../components/Button';
import type {IconName} from '../../components/Icon';
import type {PhotoSource} from '../../services/deviceServices';
import type {PhotoPickerState} from './usePhotoPicker';

const SOURCE_ICONS: Record<PhotoSource, IconName> = {
  camera: 'camera-outline',
  library: 'image-multiple-outline',
};

// At a font scale of 1. In a narrower window, the label needs the icon's space.
const ICON_MIN_WINDOW_WIDTH = 330;

interface Props {
  picker: PhotoPickerState;
  source: PhotoSource;
  label: string;
  variant?: ButtonVariant;
}

export const SourceButton = ({picker, source, ...buttonProps}: Props) => {
  const {width, fontScale} = useWindowDimensions();
  const hasIcon = width / fontScale >= ICON_MIN_WINDOW_WIDTH;
  return (
    <Button
      {...buttonProps}
      icon={hasIcon ? SOURCE_ICONS[source] : undefined}
      isLoading={
        picker.activeSource === source ||
        (source === 'camera' && picker.cameraPermission === 'requesting')
      }
      onPress={() => picker.pickPhoto(source)}
    />
  );
};
