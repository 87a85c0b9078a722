import without from 'lodash/without';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldLabel} from '../../components/FieldLabel';
import {InlineError} from '../../components/InlineError';
import {Panel} from '../../components/Panel';
import {
  OPTION_COUNT_RANGE,
  TEMPLATE_MESSAGES,
} from '../../domain/fieldTemplateSchema';
import {OptionInput} from './OptionInput';
import type {FieldForm} from './useFieldForm';

interface Props {
  form: FieldForm;
  /** True when cards may already hold answers for the field. */
  isSubmitted: boolean;
}

export const OptionsPanel = ({form, isSubmitted}: Props) => {
  const {optionIds} = form.values;
  const [addedOptionId, setAddedOptionId] = useState<string | null>(null);
  const [wasAddBlocked, setAddBlocked] = useState(false);

  const addOption = () => {
    if (optionIds.length >= OPTION_COUNT_RANGE.max) {
      setAddBlocked(true);
      return;
    }
    const optionId = generateUuid();
    setAddedOptionId(optionId);
    form.changeValues({optionIds: [...optionIds, optionId]});
  };

  const removeOption = (optionId: string) => {
    setAddBlocked(false);
    form.changeValues({optionIds: without(optionIds, optionId)});
  };

  return (
    <Panel ref={form.createInputRef('options')}>
      <FieldLabel
        label="Options"
        hint={`${optionIds.length}/${OPTION_COUNT_RANGE.max}`}
      />
      {optionIds.map((optionId, index) => (
        <OptionInput
          key={optionId}
          form={form}
          optionId={optionId}
          index={index}
          autoFocus={optionId === addedOptionId}
          onRemove={() => removeOption(optionId)}
        />
      ))}
      <InlineError
        message={
          wasAddBlocked ? TEMPLATE_MESSAGES.optionCount : form.errors.options
        }
      />
      <Button
        label="Add option"
        icon="plus"
        variant="tonal"
        onPress={addOption}
      />
      {isSubmitted && (
        <AppText variant="secondary">
          Rename an option and its old answers count under the new name.
        </AppText>
      )}
    </Panel>
  );
};
