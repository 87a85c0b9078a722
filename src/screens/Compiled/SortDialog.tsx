import isEqual from 'lodash/isEqual';
import {StyleSheet, View} from 'react-native';

import {AppDialog} from '../../components/AppDialog';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ChoiceChip} from '../../components/ChoiceChip';
import type {TableSort} from '../../domain/compiledSort';
import type {FieldDef} from '../../domain/fieldTemplate';
import {spacing} from '../../theme/metrics';

const SORT_OPTIONS = [
  {label: 'Highest mean first', statistic: 'mean', direction: 'desc'},
  {label: 'Highest max first', statistic: 'max', direction: 'desc'},
  {label: 'Lowest mean first', statistic: 'mean', direction: 'asc'},
  {label: 'Lowest max first', statistic: 'max', direction: 'asc'},
] as const;

interface Props {
  /** A counter or a rating. */
  field: FieldDef;
  sort: TableSort;
  onSort: (sort: TableSort) => void;
  onClose: () => void;
}

export const SortDialog = ({field, sort, onSort, onClose}: Props) => (
  <AppDialog title={`Sort by ${field.label}`} onDismiss={onClose}>
    <View role="radiogroup" style={styles.options}>
      {SORT_OPTIONS.map(({label, statistic, direction}) => {
        const optionSort = {columnId: field.id, statistic, direction};
        return (
          <ChoiceChip
            key={label}
            role="radio"
            label={label}
            isSelected={isEqual(optionSort, sort)}
            onPress={() => {
              onSort(optionSort);
              onClose();
            }}
          />
        );
      })}
    </View>
    <AppText variant="secondary">
      Blank answers don't count. “n=3” means only 3 of a team's cards answered.
    </AppText>
    <Button label="Cancel" variant="outlined" onPress={onClose} />
  </AppDialog>
);

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
});
