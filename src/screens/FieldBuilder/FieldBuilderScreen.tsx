import upperFirst from 'lodash/upperFirst';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';

import {BottomInset} from '../../components/BottomInset';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectLatestTemplate} from '../../store/fieldTemplates/fieldTemplates.selectors';
import {
  selectActiveDraftFields,
  selectDraftFields,
  selectHasTemplateChanges,
  selectPublishPhase,
} from '../../store/fieldTemplates/templateDraft.selectors';
import type {RootState} from '../../store/rootReducer';
import {radius, spacing} from '../../theme/metrics';
import {joinDetails} from '../../utils/text';
import {SignedInLayout} from '../shared/SignedInLayout';
import {AddFieldButton} from './AddFieldButton';
import {ArchivedFields} from './ArchivedFields';
import {DiscardChangesButton} from './DiscardChangesButton';
import {NoFieldsState} from './NoFieldsState';
import {PublishBar} from './PublishBar';
import {PublishStatus} from './PublishStatus';
import {SortableFieldList} from './SortableFieldList';

/** For example "Version 2 · unpublished changes". */
const selectSubtitle = (state: RootState) => {
  const template = selectLatestTemplate(state);
  const phaseTexts = {
    idle: template ? 'published' : 'nothing published',
    uploading: 'publishing…',
    waiting: 'publish pending',
    failed: 'publish failed',
  };
  return upperFirst(
    joinDetails(
      template && `version ${template.version}`,
      selectHasTemplateChanges(state)
        ? 'unpublished changes'
        : phaseTexts[selectPublishPhase(state)],
    ),
  );
};

export const FieldBuilderScreen = () => {
  const subtitle = useAppSelector(selectSubtitle);
  const hasFields = useAppSelector(selectDraftFields).length > 0;
  const activeFields = useAppSelector(selectActiveDraftFields);
  const hasChanges = useAppSelector(selectHasTemplateChanges);
  // Auto-scroll runs on the UI thread, so it needs Reanimated's own scroll view.
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const revealPublishStatus = () => scrollRef.current?.scrollTo({y: 0});

  return (
    <SignedInLayout title="Field builder" subtitle={subtitle}>
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}>
        <PublishStatus />
        {activeFields.length > 0 ? (
          <>
            <SortableFieldList fields={activeFields} scrollRef={scrollRef} />
            <AddFieldButton />
          </>
        ) : (
          <NoFieldsState hasArchivedFields={hasFields} />
        )}
        <ArchivedFields />
        {hasChanges && <DiscardChangesButton />}
        {!hasFields && <BottomInset />}
      </Animated.ScrollView>
      {hasFields && <PublishBar onSubmitted={revealPublishStatus} />}
    </SignedInLayout>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: radius.header + spacing.md,
  },
});
