import type {FlashListRef} from '@shopify/flash-list';
import {useFormik} from 'formik';
import {useCallback, useRef} from 'react';
import {Keyboard} from 'react-native';

import {validateAnswer, validateCardValues} from '../../domain/cardValidation';
import type {FieldDef} from '../../domain/fieldTemplate';
import type {Answer, CardValues} from '../../domain/scoutCard';
import {useServices} from '../../hooks/useServices';
import {radius, spacing} from '../../theme/metrics';

export const LIST_TOP_INSET = radius.header + spacing.md;

interface CardFormOptions {
  fields: FieldDef[];
  initialValues: CardValues;
  /** Receives only valid values. */
  onSubmit: (values: CardValues) => Promise<void> | void;
}

/** The state of a card's answers. `CardFormFields` renders it. */
export const useCardForm = ({
  fields,
  initialValues,
  onSubmit,
}: CardFormOptions) => {
  const {
    values,
    errors,
    submitCount,
    setFieldValue,
    setFieldError,
    submitForm,
  } = useFormik({
    initialValues,
    validate: submittedValues => validateCardValues(fields, submittedValues),
    validateOnChange: false,
    onSubmit,
  });
  const hasSubmitted = submitCount > 0;

  // No error shows before the first Save. After it, a change revalidates one field.
  const changeAnswer = useCallback(
    (field: FieldDef, answer: Answer | undefined) => {
      void setFieldValue(field.id, answer);
      if (hasSubmitted) {
        setFieldError(field.id, validateAnswer(field, answer) ?? undefined);
      }
    },
    [hasSubmitted, setFieldValue, setFieldError],
  );

  const {haptics} = useServices();
  const listRef = useRef<FlashListRef<FieldDef>>(null);

  const revealField = async (index: number) => {
    await listRef.current?.scrollToIndex({
      index,
      viewOffset: -LIST_TOP_INSET,
      animated: true,
    });
    // `scrollToIndex` stops at the end that the list had without error messages.
    const layout = listRef.current?.getLayout(index);
    if (layout) {
      listRef.current?.scrollToOffset({offset: layout.y, animated: true});
    }
  };

  const submit = async () => {
    Keyboard.dismiss();
    const invalidIndex = fields.findIndex(field =>
      validateAnswer(field, values[field.id]),
    );
    await submitForm();
    if (invalidIndex >= 0) {
      haptics.playError();
      void revealField(invalidIndex);
    }
  };

  return {
    fields,
    values,
    errors,
    changeAnswer,
    submit,
    listRef,
  };
};

export type CardForm = ReturnType<typeof useCardForm>;
