import sortBy from 'lodash/sortBy';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ListPanel} from '../../components/ListPanel';
import type {ScoutCard} from '../../domain/scoutCard';
import {useAppSelector} from '../../hooks/storeHooks';
import {useEditableFields} from '../../hooks/useEditableFields';
import {selectTemplate} from '../../store/fieldTemplates/fieldTemplates.selectors';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {formatAnswer} from '../../utils/answers';
import {MissingTemplateState} from '../shared/MissingTemplateState';

interface Props {
  card: ScoutCard;
}

/** Lists the fields of the card's own version. An archived field shows if answered. */
export const AnswerList = ({card}: Props) => {
  const template = useAppSelector(state =>
    selectTemplate(state, card.templateId),
  );
  const editableFields = useEditableFields(card.templateId);
  if (!template || !editableFields) {
    return <MissingTemplateState />;
  }

  const rows = sortBy(template.fields, field => field.order)
    .map(field => ({
      field,
      text: formatAnswer(field, card.values[field.id]),
      isArchived: !editableFields.includes(field),
    }))
    .filter(row => row.text !== null || !row.isArchived);

  return (
    <ListPanel title="Answers">
      {rows.map(({field, text, isArchived}) => (
        <View key={field.id} accessible style={styles.row}>
          <AppText color={colors.secondaryText} style={styles.text}>
            {isArchived ? `${field.label} (archived)` : field.label}
          </AppText>
          <AppText
            variant={
              field.type === 'longText' || text === null ? 'body' : 'label'
            }
            aria-label={text ?? 'Not answered'}
            style={styles.text}>
            {text ?? '—'}
          </AppText>
        </View>
      ))}
    </ListPanel>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {maxWidth: '100%'},
});
