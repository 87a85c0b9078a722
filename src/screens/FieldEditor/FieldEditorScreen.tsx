import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Panel} from '../../components/Panel';
import {ScreenScroll} from '../../components/ScreenScroll';
import {TextField} from '../../components/TextField';
import {isChoiceType} from '../../domain/fieldTemplate';
import {LABEL_MAX_LENGTH} from '../../domain/fieldTemplateSchema';
import {upsertField} from '../../domain/templateEdits';
import {useAppSelector, useAppStore} from '../../hooks/storeHooks';
import {
  selectDraftFields,
  selectIsFieldSubmitted,
} from '../../store/fieldTemplates/templateDraft.selectors';
import {editTemplateDraft} from '../../store/fieldTemplates/templateDraft.thunks';
import {spacing} from '../../theme/metrics';
import type {ScreenProps} from '../../types/navigation';
import {useTemplateAction} from '../FieldBuilder/useTemplateAction';
import {DiscardChangesGuard} from '../shared/DiscardChangesGuard';
import {SignedInLayout} from '../shared/SignedInLayout';
import {OptionsPanel} from './OptionsPanel';
import {RangePanel} from './RangePanel';
import {RemoveFieldButton} from './RemoveFieldButton';
import {RequiredSwitch} from './RequiredSwitch';
import {TypePanel} from './TypePanel';
import {useFieldForm} from './useFieldForm';

export const FieldEditorScreen = ({
  route: {params},
}: ScreenProps<'FieldEditor'>) => {
  const store = useAppStore();
  // Read once, so that the screen does not change while it closes after Delete.
  const [field] = useState(() =>
    selectDraftFields(store.getState()).find(({id}) => id === params.fieldId),
  );
  const [isFinished, setFinished] = useState(false);

  const form = useFieldForm(field, async content => {
    await store.dispatch(
      editTemplateDraft(fields => upsertField(fields, content)),
    );
    setFinished(true);
  });
  const save = useTemplateAction(form.submit);
  const {values} = form;
  const isSubmitted = useAppSelector(state =>
    selectIsFieldSubmitted(state, values.id),
  );
  const canRemove = field !== undefined && !(isSubmitted && field.archived);

  return (
    <SignedInLayout
      title={field ? 'Edit field' : 'New field'}
      subtitle={field?.archived ? 'Archived' : 'Field builder'}>
      <ScreenScroll ref={form.scrollRef}>
        <View ref={form.contentRef} style={styles.panels}>
          <Panel>
            <TextField
              ref={form.createInputRef('label')}
              label="Label"
              placeholder="Such as Auto points"
              value={values.label}
              error={form.errors.label}
              characterLimit={LABEL_MAX_LENGTH}
              autoFocus={!field}
              enterKeyHint="done"
              onChangeText={label => form.changeValues({label})}
            />
            <RequiredSwitch
              value={values.required}
              onChange={required => form.changeValues({required})}
            />
          </Panel>
          <TypePanel
            value={values.type}
            isFixed={isSubmitted}
            onChange={type => form.changeValues({type})}
          />
          {values.type === 'counter' && <RangePanel form={form} />}
          {isChoiceType(values.type) && (
            <OptionsPanel form={form} isSubmitted={isSubmitted} />
          )}
        </View>
        {canRemove && (
          <RemoveFieldButton
            fieldId={field.id}
            isSubmitted={isSubmitted}
            onRemoved={() => setFinished(true)}
          />
        )}
      </ScreenScroll>
      <BottomBar error={save.errorMessage}>
        <Button label="Save field" onPress={save.run} />
      </BottomBar>
      <DiscardChangesGuard
        hasChanges={form.hasChanges}
        isFinished={isFinished}
        message={
          field ? 'The field stays as it was.' : "This field won't be added."
        }
      />
    </SignedInLayout>
  );
};

const styles = StyleSheet.create({
  panels: {gap: spacing.md},
});
