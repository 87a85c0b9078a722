import {Banner} from '../../components/Banner';
import {Panel} from '../../components/Panel';
import {SyncStateChip} from '../../components/SyncStateChip';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectLatestTemplate} from '../../store/fieldTemplates/fieldTemplates.selectors';
import {
  selectPublishPhase,
  selectTemplateEntry,
} from '../../store/fieldTemplates/templateDraft.selectors';
import {FailedEntryActions} from '../shared/FailedEntryActions';

/** Explains a publish that failed or waits for a connection. */
export const PublishStatus = () => {
  const entry = useAppSelector(selectTemplateEntry);
  const phase = useAppSelector(selectPublishPhase);
  const template = useAppSelector(selectLatestTemplate);

  if (phase === 'waiting') {
    const consequence = template
      ? `Until then, scouts keep version ${template.version}.`
      : 'Scouting can start after that.';
    return (
      <Banner
        tone="warning"
        icon="clock-outline"
        message={`Saved on this phone. It publishes when you're connected. ${consequence}`}
      />
    );
  }
  return (
    entry?.syncState === 'failed' && (
      <Panel
        title="Not published"
        action={<SyncStateChip syncState="failed" />}>
        <FailedEntryActions entry={entry} />
      </Panel>
    )
  );
};
