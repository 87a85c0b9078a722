import {StyleSheet} from 'react-native';

import {ButtonRow} from '../../components/ButtonRow';
import {Panel} from '../../components/Panel';
import {colors} from '../../theme/colors';
import {radius} from '../../theme/metrics';
import {PhotoImage} from '../shared/photo/PhotoImage';
import {PickerError} from './PickerError';
import {SourceButton} from './SourceButton';
import type {PhotoPickerState} from './usePhotoPicker';

interface Props {
  picker: PhotoPickerState;
  uri: string;
}

export const PreviewPanel = ({picker, uri}: Props) => (
  <Panel>
    <PhotoImage
      accessible
      accessibilityLabel="Photo preview"
      uri={uri}
      contentFit="contain"
      style={styles.preview}
    />
    <PickerError picker={picker} />
    <ButtonRow>
      {picker.cameraPermission === 'granted' && (
        <SourceButton
          picker={picker}
          source="camera"
          label="Retake"
          variant="tonal"
        />
      )}
      <SourceButton
        picker={picker}
        source="library"
        label="Choose another"
        variant="tonal"
      />
    </ButtonRow>
  </Panel>
);

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 4 / 3,
    borderRadius: radius.tile,
    backgroundColor: colors.header,
  },
});
