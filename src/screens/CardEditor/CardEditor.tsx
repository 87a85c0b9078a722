import omit from 'lodash/omit';
import {useState} from 'react';

import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {showToast} from '../../components/ToastHost';
import {validateCardValues} from '../../domain/cardValidation';
import {
  type FieldTemplate,
  getEditableFields,
} from '../../domain/fieldTemplate';
import type {CardDraft, CardValues} from '../../domain/scoutCard';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {selectLatestTemplate} from '../../store/fieldTemplates/fieldTemplates.selectors';
import {discardDraft} from '../../store/scoutCards/cardDrafts.thunks';
import {selectDraft} from '../../store/scoutCards/scoutCards.selectors';
import {saveCard} from '../../store/scoutCards/scoutCards.thunks';
import {CardFormFields} from './CardFormFields';
import {SaveBar} from './SaveBar';
import {useCardForm} from './useCardForm';
import {useDraftAutosave} from './useDraftAutosave';

const DISCARD_TEXTS = {
  newCard: {
    label: 'Discard draft',
    message: 'The answers on this card will be deleted.',
  },
  edit: {label: 'Discard changes', message: 'The saved card stays as it was.'},
};

interface Props {
  initialDraft: CardDraft;
  template: FieldTemplate;
  isEdit: boolean;
}

export const CardEditor = ({initialDraft, template, isEdit}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {haptics} = useServices();
  const hasDraft = useAppSelector(
    state => selectDraft(state, initialDraft.id) !== undefined,
  );
  const latestTemplate = useAppSelector(selectLatestTemplate);
  // A publish must not remove a field while the scout is filling it in.
  const [fields] = useState(() => getEditableFields(template, latestTemplate));
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);

  const closeEditor = () => navigation.isFocused() && navigation.goBack();

  const saveValues = async (values: CardValues): Promise<void> => {
    // Only the draft answer of a since archived field can still be invalid.
    const validValues = omit(
      values,
      Object.keys(validateCardValues(template.fields, values)),
    );
    await autosave.finalizeDraft(() =>
      dispatch(saveCard({...initialDraft, values: validValues})),
    );
    haptics.playSuccess();
    showToast('success', 'Card saved');
    closeEditor();
  };

  const form = useCardForm({
    fields,
    initialValues: initialDraft.values,
    onSubmit: saveValues,
  });
  const autosave = useDraftAutosave(initialDraft, form.values);
  const save = useAsyncAction(form.submit);
  const discard = useAsyncAction(async () => {
    await autosave.finalizeDraft(() => dispatch(discardDraft(initialDraft.id)));
    closeEditor();
  });

  const discardTexts = isEdit ? DISCARD_TEXTS.edit : DISCARD_TEXTS.newCard;

  return (
    <>
      <CardFormFields
        form={form}
        footer={
          <Button
            label={discardTexts.label}
            icon="trash-can-outline"
            variant="destructiveTonal"
            onPress={() => setConfirmingDiscard(true)}
          />
        }
      />
      <SaveBar
        form={form}
        status={
          hasDraft && autosave.isStored ? 'Draft saved' : 'Autosave is on'
        }
        error={save.errorMessage ?? autosave.errorMessage}
        onSave={save.run}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={`${discardTexts.label}?`}
          message={discardTexts.message}
          confirmLabel="Discard"
          error={discard.errorMessage}
          onConfirm={discard.run}
          onCancel={() => setConfirmingDiscard(false)}
        />
      )}
    </>
  );
};
