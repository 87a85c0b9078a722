import {useFormik} from 'formik';
import noop from 'lodash/noop';
import {useRef, useState} from 'react';
import {type HostInstance, Keyboard, type View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import {
  createFieldFormValues,
  type FieldFormErrors,
  type FieldFormValues,
  parseFieldForm,
  validateFieldForm,
} from '../../domain/fieldForm';
import type {FieldDef} from '../../domain/fieldTemplate';
import type {FieldContent} from '../../domain/templateEdits';
import {useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {selectDraftFields} from '../../store/fieldTemplates/templateDraft.selectors';

// Keeps the label above an input in view.
const LABEL_CLEARANCE = 56;

export const getOptionPath = (index: number) => `options[${index}]`;

/** Returns every path that can have a message, in display order. */
const getErrorPaths = ({optionIds}: FieldFormValues) => [
  'label',
  'min',
  'max',
  ...optionIds.map((_optionId, index) => getOptionPath(index)),
  'options',
];

/** The state of the field editor. Without `field`, the field is new. */
export const useFieldForm = (
  field: FieldDef | undefined,
  onSubmit: (content: FieldContent) => Promise<void>,
) => {
  const {haptics} = useServices();
  const fields = useAppSelector(selectDraftFields);
  const [initialValues] = useState(() => createFieldFormValues(field));
  const {values, dirty, submitCount, setValues, submitForm} = useFormik({
    initialValues,
    validate: submittedValues => validateFieldForm(submittedValues, fields),
    validateOnChange: false,
    onSubmit: submittedValues => onSubmit(parseFieldForm(submittedValues)),
  });
  // Derived here, because another admin's publish can change `fields` too.
  const currentErrors = validateFieldForm(values, fields);
  const errors: FieldFormErrors = submitCount > 0 ? currentErrors : {};

  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const inputsRef = useRef<Record<string, HostInstance | null>>({});

  const revealInput = (path: string) => {
    if (contentRef.current) {
      inputsRef.current[path]?.measureLayout(
        contentRef.current,
        (_x, y) =>
          scrollRef.current?.scrollTo({y: Math.max(0, y - LABEL_CLEARANCE)}),
        noop,
      );
    }
  };

  const submit = async () => {
    const invalidPath = getErrorPaths(values).find(path => currentErrors[path]);
    if (invalidPath) {
      haptics.playError();
      revealInput(invalidPath);
    } else {
      Keyboard.dismiss();
    }
    await submitForm();
  };

  return {
    values,
    /** Empty before the first Save. */
    errors,
    hasChanges: dirty,
    submit,
    changeValues: (changes: Partial<FieldFormValues>) =>
      void setValues({...values, ...changes}),
    scrollRef,
    contentRef,
    createInputRef: (path: string) => (input: HostInstance | null) => {
      inputsRef.current[path] = input;
    },
    focusInput: (path: string) => inputsRef.current[path]?.focus(),
  };
};

export type FieldForm = ReturnType<typeof useFieldForm>;
