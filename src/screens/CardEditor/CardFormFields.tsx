import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ScreenScroll} from '../../components/ScreenScroll';
import {spacing} from '../../theme/metrics';
import {AnswerPanel} from './AnswerPanel';
import type {CardForm} from './useCardForm';

interface Props {
  form: CardForm;
  footer?: ReactNode;
}

export const CardFormFields = ({form, footer}: Props) => (
  <ScreenScroll ref={form.scrollRef}>
    <View ref={form.listRef} style={styles.list}>
      {form.fields.map((field, index) => (
        <AnswerPanel
          key={field.id}
          ref={form.fieldRefs[index]}
          field={field}
          answer={form.values[field.id]}
          error={form.errors[field.id]}
          onChange={form.changeAnswer}
        />
      ))}
    </View>
    {footer}
  </ScreenScroll>
);

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
});
