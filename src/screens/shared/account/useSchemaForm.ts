import {type FormikHelpers, useFormik} from 'formik';
import {useCallback} from 'react';
import type {Schema} from 'yup';

import {useAsyncAction} from '../../../hooks/useAsyncAction';

type FormValues<FieldName extends string> = Record<FieldName, string>;

interface SchemaFormOptions<FieldName extends string> {
  initialValues: FormValues<FieldName>;
  schema: Schema;
  /** Receives valid values as they were typed: `schema.cast` normalizes them. */
  onSubmit: (
    values: FormValues<FieldName>,
    helpers: FormikHelpers<FormValues<FieldName>>,
  ) => Promise<void> | void;
}

/** A form of text fields. No validation error shows before the first submit. */
export const useSchemaForm = <FieldName extends string>({
  initialValues,
  schema,
  onSubmit,
}: SchemaFormOptions<FieldName>) => {
  const submission = useAsyncAction(
    async (...args: Parameters<typeof onSubmit>) => await onSubmit(...args),
  );
  const {
    values,
    errors,
    isValid,
    submitCount,
    setFieldValue,
    resetForm,
    submitForm,
  } = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: submission.run,
  });

  const setValue = (name: FieldName, value: string) => {
    submission.clearError();
    void setFieldValue(name, value);
  };

  return {
    values,
    errors,
    hasVisibleErrors: submitCount > 0 && !isValid,
    submission,
    setValue,
    submit: useCallback(() => void submitForm(), [submitForm]),
    clearErrors: () => {
      submission.clearError();
      resetForm({values});
    },
    getFieldProps: (name: FieldName) => {
      const error = errors[name];
      return {
        value: values[name],
        error: submitCount > 0 && typeof error === 'string' ? error : null,
        onChangeText: (text: string) => setValue(name, text),
      };
    },
  };
};
