import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {createContext, memo, type ReactNode, useContext} from 'react';
import {StyleSheet, View} from 'react-native';

import {KeyboardScrollView} from '../../components/KeyboardScrollView';
import type {FieldDef} from '../../domain/fieldTemplate';
import {spacing} from '../../theme/metrics';
import {AnswerPanel} from './AnswerPanel';
import {type CardForm, LIST_TOP_INSET} from './useCardForm';

// Fields are mounted this far outside the viewport, in points.
const DRAW_DISTANCE = 400;

// The answers reach the rows through a context, so that a tap does not render the list.
const CardFormContext = createContext<CardForm | null>(null);

const FieldRow = ({field}: {field: FieldDef}) => {
  const form = useContext(CardFormContext);
  return (
    form && (
      <AnswerPanel
        field={field}
        answer={form.values[field.id]}
        error={form.errors[field.id]}
        onChange={form.changeAnswer}
      />
    )
  );
};

// The key stops FlashList from recycling a focused input for another field.
const renderField: ListRenderItem<FieldDef> = ({item}) => (
  <FieldRow key={item.id} field={item} />
);

interface FieldListProps extends Pick<CardForm, 'fields' | 'listRef'> {
  footer?: ReactNode;
}

// FlashList, because FlatList cannot scroll to a field that it has not measured.
const FieldList = memo(({fields, listRef, footer}: FieldListProps) => (
  <FlashList
    ref={listRef}
    data={fields}
    keyExtractor={field => field.id}
    getItemType={field => field.type}
    renderItem={renderField}
    renderScrollComponent={KeyboardScrollView}
    drawDistance={DRAW_DISTANCE}
    contentContainerStyle={styles.content}
    ListFooterComponent={<View style={styles.footer}>{footer}</View>}
  />
));

interface Props {
  form: CardForm;
  /** A memoized element; a new one renders the list again. */
  footer?: ReactNode;
}

export const CardFormFields = ({form, footer}: Props) => (
  <CardFormContext value={form}>
    <FieldList fields={form.fields} listRef={form.listRef} footer={footer} />
  </CardFormContext>
);

const styles = StyleSheet.create({
  content: {paddingTop: LIST_TOP_INSET, paddingHorizontal: spacing.md},
  footer: {paddingTop: spacing.xs, paddingBottom: spacing.md},
});
