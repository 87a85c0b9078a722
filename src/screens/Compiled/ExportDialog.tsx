import {View} from 'react-native';

import {AppDialog} from '../../components/AppDialog';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {InlineError} from '../../components/InlineError';
import {ListRow} from '../../components/ListRow';
import type {CompiledRow} from '../../domain/compiledSort';
import type {FieldDef} from '../../domain/fieldTemplate';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {selectCardsCsvInput} from '../../store/compiled/compiled.selectors';
import {selectEvent} from '../../store/directory/directory.selectors';
import {colors} from '../../theme/colors';
import {createCardsCsv} from '../../utils/cardsCsv';
import {createCsvFileName} from '../../utils/csv';
import {createTableCsv} from '../../utils/tableCsv';
import {formatCount} from '../../utils/text';

interface Props {
  eventKey: string;
  rows: CompiledRow[];
  fields: FieldDef[];
  onClose: () => void;
}

export const ExportDialog = ({eventKey, rows, fields, onClose}: Props) => {
  const {sharing} = useServices();
  const event = useAppSelector(state => selectEvent(state, eventKey));
  const cardsCsvInput = useAppSelector(state =>
    selectCardsCsvInput(state, eventKey),
  );

  const shareAction = useAsyncAction(async (kind: 'table' | 'cards') => {
    const title = event ? `${event.season} ${event.name}` : eventKey;
    const content =
      kind === 'table'
        ? createTableCsv(rows, fields)
        : createCardsCsv(cardsCsvInput);
    await sharing.shareCsvFile(createCsvFileName(title, kind), content);
    onClose();
  });

  return (
    <AppDialog title="Export as CSV" onDismiss={onClose}>
      <View>
        <ListRow
          title="Compiled table"
          subtitle={`${formatCount(rows.length, 'team')}, as sorted`}
          leading={<IconCircle icon="table" />}
          trailing={<Icon name="export-variant" color={colors.mutedIcon} />}
          onPress={() => shareAction.run('table')}
        />
        <ListRow
          title="Scout cards"
          subtitle={`${formatCount(cardsCsvInput.cards.length, 'card')}, every answer`}
          leading={<IconCircle icon="clipboard-text-outline" />}
          trailing={<Icon name="export-variant" color={colors.mutedIcon} />}
          onPress={() => shareAction.run('cards')}
        />
      </View>
      <InlineError message={shareAction.errorMessage} />
      <Button label="Cancel" variant="outlined" onPress={onClose} />
    </AppDialog>
  );
};
