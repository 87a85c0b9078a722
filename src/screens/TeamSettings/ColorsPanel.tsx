import {AppText} from '../../components/AppText';
import {Panel} from '../../components/Panel';
import {SyncStateChip} from '../../components/SyncStateChip';
import {TeamColorsEditor} from '../shared/account/TeamColorsEditor';
import {FailedEntryActions} from '../shared/FailedEntryActions';
import type {ColorDraft} from './useColorDraft';

interface Props {
  teamName: string;
  colorDraft: ColorDraft;
}

export const ColorsPanel = ({teamName, colorDraft}: Props) => {
  const {teamColors, hasChanges, changeColor} = colorDraft;
  // The entry's state does not describe colours that were edited since.
  const entry = hasChanges ? undefined : colorDraft.queueEntry;

  return (
    <Panel
      title="Colours"
      action={entry && <SyncStateChip syncState={entry.syncState} />}>
      <TeamColorsEditor
        teamName={teamName}
        teamColors={teamColors}
        onChange={changeColor}
      />
      {entry?.syncState === 'pending' && (
        <AppText variant="secondary">
          Saved on this phone. The app changes colour for everyone once this
          uploads.
        </AppText>
      )}
      {entry?.syncState === 'failed' && <FailedEntryActions entry={entry} />}
    </Panel>
  );
};
