import sumBy from 'lodash/sumBy';
import {type ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Band} from '../../components/Band';
import {BottomInset} from '../../components/BottomInset';
import {ScreenScroll} from '../../components/ScreenScroll';
import {resolveSort, sortRows, type TableSort} from '../../domain/compiledSort';
import {useAppSelector} from '../../hooks/storeHooks';
import {
  selectCompiledFields,
  selectCompiledRows,
} from '../../store/compiled/compiled.selectors';
import {selectLatestTemplate} from '../../store/fieldTemplates/fieldTemplates.selectors';
import {spacing} from '../../theme/metrics';
import {CompiledTable} from './CompiledTable';
import {ExportDialog} from './ExportDialog';
import {NoFiguresState} from './NoFiguresState';
import {StatusLine} from './StatusLine';

interface Props {
  eventKey: string;
  viewSwitch: ReactNode;
}

export const CompiledView = ({eventKey, viewSwitch}: Props) => {
  const hasTemplate = useAppSelector(selectLatestTemplate) !== undefined;
  const fields = useAppSelector(selectCompiledFields);
  const unsortedRows = useAppSelector(state =>
    selectCompiledRows(state, eventKey),
  );
  const [selectedSort, setSelectedSort] = useState<TableSort | null>(null);
  const [isExportOpen, setExportOpen] = useState(false);
  const sort = useMemo(
    () => resolveSort(selectedSort, fields),
    [selectedSort, fields],
  );
  const rows = useMemo(
    () => sortRows(unsortedRows, sort, fields),
    [unsortedRows, sort, fields],
  );
  const cardCount = sumBy(rows, row => row.cardCount);

  if (!hasTemplate || cardCount === 0) {
    return (
      <ScreenScroll band={<Band />}>
        {viewSwitch}
        <NoFiguresState hasTemplate={hasTemplate} hasTeams={rows.length > 0} />
      </ScreenScroll>
    );
  }
  return (
    <>
      <Band />
      <View style={styles.viewSwitch}>{viewSwitch}</View>
      <StatusLine
        eventKey={eventKey}
        cardCount={cardCount}
        onExport={() => setExportOpen(true)}
      />
      <CompiledTable
        eventKey={eventKey}
        rows={rows}
        fields={fields}
        sort={sort}
        onSort={setSelectedSort}
      />
      <BottomInset />
      {isExportOpen && (
        <ExportDialog
          eventKey={eventKey}
          rows={rows}
          fields={fields}
          onClose={() => setExportOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  viewSwitch: {paddingHorizontal: spacing.md},
});
