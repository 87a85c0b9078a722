import type {FormikProps} from 'formik';
import {StyleSheet, View} from 'react-native';

import {ChoiceChip} from '../../components/ChoiceChip';
import {FieldLabel} from '../../components/FieldLabel';
import {Panel} from '../../components/Panel';
import {TextField} from '../../components/TextField';
import {CAPTION_MAX_LENGTH, PHOTO_TAGS} from '../../domain/photo';
import {spacing} from '../../theme/metrics';
import {TAG_LABELS} from '../shared/photo/photoDescriptions';
import type {PhotoDetails} from './usePhotoForm';

const TAG_FIELD_LABEL = "What's in the photo?";

interface Props {
  form: FormikProps<PhotoDetails>;
}

export const DetailsPanel = ({form}: Props) => (
  <Panel>
    <FieldLabel label={TAG_FIELD_LABEL} />
    <View role="radiogroup" aria-label={TAG_FIELD_LABEL} style={styles.tags}>
      {PHOTO_TAGS.map(tag => (
        <ChoiceChip
          key={tag}
          role="radio"
          label={TAG_LABELS[tag]}
          isSelected={tag === form.values.tag}
          onPress={() => void form.setFieldValue('tag', tag)}
          style={styles.tag}
        />
      ))}
    </View>
    <TextField
      label="Caption"
      placeholder="Optional"
      characterLimit={CAPTION_MAX_LENGTH}
      value={form.values.caption}
      onChangeText={form.handleChange('caption')}
      enterKeyHint="done"
    />
  </Panel>
);

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', gap: spacing.sm},
  tag: {width: '50%', flexShrink: 1},
});
