import {AppDialog} from '../../components/AppDialog';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import type {DirectoryTeam} from '../../domain/directory';
import {formatTeamTitle} from '../../utils/text';

export interface CellOptions {
  team: DirectoryTeam;
  fieldLabel: string;
  options: string[];
}

interface Props extends CellOptions {
  onClose: () => void;
}

/** Lists the most common options that do not fit in their cell. */
export const OptionsDialog = ({team, fieldLabel, options, onClose}: Props) => (
  <AppDialog title={fieldLabel} onDismiss={onClose}>
    <AppText variant="secondary">
      {options.length > 1 ? 'Tied as most common' : 'Most common'} for{' '}
      {formatTeamTitle(team)}
    </AppText>
    {options.map(option => (
      <AppText key={option} variant="bodyMedium">
        {option}
      </AppText>
    ))}
    <Button label="Close" variant="tonal" onPress={onClose} />
  </AppDialog>
);
