import omit from 'lodash/omit';
import {useMemo, useState} from 'react';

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
import {
  discardDraft,
  submitDraft,
} from '../../store/scoutCards/cardDrafts.thunks';
import {selectDraft} from '../../store/scoutCards/scoutCards.selectors';
import {CardFormFields} from './CardFormFields';
import {DiscardDraftButton} from './DiscardDraftButton';
import {OutdatedEditBanner} from './OutdatedEditBanner';
import {SaveBar} from './SaveBar';
import {useCardForm} from './useCardForm';
import {useDraftAutosave} from './useDraftAutosave';

interface Props {
  initialDraft: CardDraft;
  template: FieldTemplate;
}

export const CardEditor = ({initialDraft, template}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {haptics} = useServices();
  const hasDraft = useAppSelector(
    state => selectDraft(state, initialDraft.id) !== undefined,
  );
  const latestTemplate = useAppSelector(selectLatestTemplate);
  // A publish must not remove a field while the scout is filling it in.
  const [fields] = useState(() => getEditableFields(template, latestTemplate));

  const closeEditor = () => navigation.isFocused() && navigation.goBack();

  const saveValues = async (values: CardValues): Promise<void> => {
    // Only the draft answer of a since archived field can still be invalid.
    const validValues = omit(
      values,
      Object.keys(validateCardValues(template.fields, values)),
    );
    await autosave.finalizeDraft(() =>
      dispatch(submitDraft({...initialDraft, values: validValues})),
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

  const isEdit = initialDraft.baseUpdatedAt !== null;
  const footer = useMemo(
    () => <DiscardDraftButton isEdit={isEdit} onDiscard={discard.run} />,
    [isEdit, discard.run],
  );
  const banner = useMemo(
    () => <OutdatedEditBanner draft={initialDraft} />,
    [initialDraft],
  );

  return (
    <>
      <CardFormFields form={form} footer={footer} />
      <SaveBar
        form={form}
        status={
          hasDraft && autosave.isStored ? 'Draft saved' : 'Autosave is on'
        }
        error={
          save.errorMessage ?? discard.errorMessage ?? autosave.errorMessage
        }
        banner={banner}
        onSave={save.run}
      />
    </>
  );
};
