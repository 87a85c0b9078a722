import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {InlineError} from '../../components/InlineError';
import {Input} from '../../components/Input';
import {OPTION_MAX_LENGTH} from '../../domain/fieldTemplateSchema';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {getLengthStatus} from '../../utils/text';
import {type FieldForm, getOptionPath} from './useFieldForm';

interface Props {
  form: FieldForm;
  optionId: string;
  index: number;
  autoFocus: boolean;
  onRemove: () => void;
}

export const OptionInput = ({
  form,
  optionId,
  index,
  autoFocus,
  onRemove,
}: Props) => {
  const {optionIds, optionTexts} = form.values;
  const label = `Option ${index + 1}`;
  const path = getOptionPath(index);
  const value = optionTexts[optionId] ?? '';
  const error =
    form.errors[path] ?? getLengthStatus(value, OPTION_MAX_LENGTH).error;
  const isLast = index === optionIds.length - 1;

  return (
    <View style={styles.option}>
      <Input
        ref={form.createInputRef(path)}
        aria-label={label}
        placeholder={label}
        value={value}
        isInvalid={error !== null}
        autoFocus={autoFocus}
        enterKeyHint={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={() => form.focusInput(getOptionPath(index + 1))}
        onChangeText={text =>
          form.changeValues({optionTexts: {...optionTexts, [optionId]: text}})
        }
        style={styles.input}
        trailing={
          <IconButton
            icon="close"
            iconSize={20}
            label={`Remove option ${index + 1}`}
            color={colors.secondaryText}
            onPress={onRemove}
          />
        }
      />
      <InlineError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  option: {gap: spacing.sm},
  input: {paddingRight: 0},
});
