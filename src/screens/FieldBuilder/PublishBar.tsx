import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {showToast} from '../../components/ToastHost';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useServices} from '../../hooks/useServices';
import {selectTemplate} from '../../store/fieldTemplates/fieldTemplates.selectors';
import {
  selectActiveDraftFields,
  selectHasTemplateChanges,
  selectPublishPhase,
} from '../../store/fieldTemplates/templateDraft.selectors';
import {publishTemplateDraft} from '../../store/fieldTemplates/templateDraft.thunks';
import {spacing} from '../../theme/metrics';
import {useTemplateAction} from './useTemplateAction';

interface Props {
  /** Called once the submission is in the sync queue. */
  onSubmitted: () => void;
}

export const PublishBar = ({onSubmitted}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {haptics} = useServices();
  const hasActiveFields = useAppSelector(selectActiveDraftFields).length > 0;
  const hasChanges = useAppSelector(selectHasTemplateChanges);
  const phase = useAppSelector(selectPublishPhase);
  const isPublishing = phase === 'uploading' && !hasChanges;

  const [submissionId, setSubmissionId] = useState<string | null>(null);
  const publish = useTemplateAction(async () => {
    setSubmissionId(await dispatch(publishTemplateDraft()));
    onSubmitted();
  });

  // Only the server knows the version: another admin may publish first.
  const publishedVersion = useAppSelector(
    state => submissionId && selectTemplate(state, submissionId)?.version,
  );
  useEffect(() => {
    if (publishedVersion) {
      haptics.playSuccess();
      showToast('success', `Published version ${publishedVersion}`);
    }
  }, [haptics, publishedVersion]);

  return (
    <BottomBar error={publish.errorMessage}>
      <View style={styles.row}>
        <Button
          label="Preview"
          icon="eye-outline"
          variant="tonal"
          disabled={!hasActiveFields}
          onPress={() => navigation.navigate('TemplatePreview')}
        />
        <Button
          label="Publish"
          disabled={!hasChanges && !isPublishing}
          isLoading={isPublishing}
          onPress={publish.run}
          style={styles.publishButton}
        />
      </View>
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  publishButton: {flexGrow: 1},
});
