import {showToast} from '../../components/ToastHost';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectActiveDraftFields} from '../../store/fieldTemplates/templateDraft.selectors';
import {CardFormFields} from '../CardEditor/CardFormFields';
import {SaveBar} from '../CardEditor/SaveBar';
import {useCardForm} from '../CardEditor/useCardForm';
import {SignedInLayout} from '../shared/SignedInLayout';

/** The card editor with the builder's fields. It validates, and stores nothing. */
export const TemplatePreviewScreen = () => {
  const form = useCardForm({
    fields: useAppSelector(selectActiveDraftFields),
    initialValues: {},
    onSubmit: () => showToast('success', 'A scout could save this card.'),
  });

  return (
    <SignedInLayout title="Preview" subtitle="What scouts will see">
      <CardFormFields form={form} />
      <SaveBar
        form={form}
        status="Nothing is saved"
        label="Check"
        onSave={() => void form.submit()}
      />
    </SignedInLayout>
  );
};
