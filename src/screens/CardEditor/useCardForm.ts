import {useFormik} from 'formik';
import noop from 'lodash/noop';
import {createRef, useCallback, useMemo, useRef} from 'react';
import {Keyboard, type View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import {validateAnswer, validateCardValues} from '../../domain/cardValidation';
import type {FieldDef} from '../../domain/fieldTemplate';
import type {Answer, CardValues} from '../../domain/scoutCard';
import {useServices} from '../../hooks/useServices';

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
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const listRef = useRef<View>(null);
  const fieldRefs = useMemo(
    () => fields.map(() => createRef<View>()),
    [fields],
  );

  const revealField = (index: number) => {
    if (listRef.current) {
      fieldRefs[index]?.current?.measureLayout(
        listRef.current,
        (_x, y) => scrollRef.current?.scrollTo({y}),
        noop,
      );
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
      revealField(invalidIndex);
    }
  };

  return {
    fields,
    values,
    errors,
    changeAnswer,
    submit,
    scrollRef,
    listRef,
    fieldRefs,
  };
};

export type CardForm = ReturnType<typeof useCardForm>;
