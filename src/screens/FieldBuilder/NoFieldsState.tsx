import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {showErrorToast} from '../../components/ToastHost';
import {
  createStarterFields,
  STARTER_FIELD_COUNT,
} from '../../domain/starterFields';
import {useAppDispatch} from '../../hooks/storeHooks';
import {editTemplateDraft} from '../../store/fieldTemplates/templateDraft.thunks';
import {AddFieldButton} from './AddFieldButton';

interface Props {
  hasArchivedFields: boolean;
}

export const NoFieldsState = ({hasArchivedFields}: Props) => {
  const dispatch = useAppDispatch();
  const addStarterFields = () => {
    dispatch(editTemplateDraft(createStarterFields)).catch(showErrorToast);
  };

  return hasArchivedFields ? (
    <EmptyState
      icon="archive-outline"
      title="Every field is archived"
      message="Add a field, or restore one, before you publish.">
      <AddFieldButton />
    </EmptyState>
  ) : (
    <EmptyState
      icon="format-list-checks"
      title="No fields yet"
      message={`Fields are the questions on your scout card. Start with ${STARTER_FIELD_COUNT} common pit questions and edit them, or add your own.`}>
      <Button
        label="Use starter set"
        icon="playlist-plus"
        onPress={addStarterFields}
      />
      <AddFieldButton />
    </EmptyState>
  );
};
