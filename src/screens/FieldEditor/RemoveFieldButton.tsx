import {useState} from 'react';

import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {archiveField, removeField} from '../../domain/templateEdits';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {editTemplateDraft} from '../../store/fieldTemplates/templateDraft.thunks';

const ARCHIVE_ACTION = {
  verb: 'Archive',
  icon: 'archive-outline',
  message:
    'Scouts stop seeing it once you publish. Old cards keep their answers, and you can restore it.',
  applyEdit: archiveField,
} as const;

const DELETE_ACTION = {
  verb: 'Delete',
  icon: 'trash-can-outline',
  message: 'It was never published, so no card has an answer for it.',
  applyEdit: removeField,
} as const;

interface Props {
  fieldId: string;
  /** A submitted field is archived; any other is deleted. */
  isSubmitted: boolean;
  onRemoved: () => void;
}

export const RemoveFieldButton = ({fieldId, isSubmitted, onRemoved}: Props) => {
  const dispatch = useAppDispatch();
  const [isConfirming, setConfirming] = useState(false);
  const {verb, icon, message, applyEdit} = isSubmitted
    ? ARCHIVE_ACTION
    : DELETE_ACTION;

  const remove = useAsyncAction(async () => {
    await dispatch(editTemplateDraft(fields => applyEdit(fields, fieldId)));
    setConfirming(false);
    onRemoved();
  });

  return (
    <>
      <Button
        label={`${verb} field`}
        icon={icon}
        variant="destructiveTonal"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`${verb} this field?`}
          message={message}
          confirmLabel={verb}
          error={remove.errorMessage}
          onConfirm={remove.run}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
};
