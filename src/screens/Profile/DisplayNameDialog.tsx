import {useEffect, useState} from 'react';

import {AppDialog} from '../../components/AppDialog';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {InlineError} from '../../components/InlineError';
import {showToast} from '../../components/ToastHost';
import {updateDisplayNameSchema} from '../../domain/account';
import {useAppDispatch} from '../../hooks/storeHooks';
import {updateDisplayName} from '../../store/session/session.thunks';
import {DisplayNameField} from '../shared/account/DisplayNameField';
import {OfflineBanner} from '../shared/account/OfflineBanner';
import {useSchemaForm} from '../shared/account/useSchemaForm';

interface Props {
  currentName: string;
  onClose: () => void;
}

interface FormProps extends Props {
  onDirtyChange: (isDirty: boolean) => void;
}

const DisplayNameForm = ({currentName, onClose, onDirtyChange}: FormProps) => {
  const dispatch = useAppDispatch();
  const {values, getFieldProps, submit, submission} = useSchemaForm({
    initialValues: {displayName: currentName},
    schema: updateDisplayNameSchema,
    onSubmit: async submittedValues => {
      const {displayName} = updateDisplayNameSchema.cast(submittedValues);
      await dispatch(updateDisplayName(displayName));
      showToast('success', 'Name changed');
      onClose();
    },
  });

  const isDirty = values.displayName !== currentName;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return (
    <>
      <DisplayNameField
        {...getFieldProps('displayName')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <OfflineBanner />
      <InlineError message={submission.errorMessage} />
      <ButtonRow>
        <Button label="Cancel" variant="outlined" onPress={onClose} />
        <Button
          label="Save"
          isLoading={submission.isRunning}
          onPress={submit}
        />
      </ButtonRow>
    </>
  );
};

export const DisplayNameDialog = ({currentName, onClose}: Props) => {
  const [isDirty, setDirty] = useState(false);
  return (
    // A stray tap outside the dialog must not discard a typed name.
    <AppDialog title="Change your name" onDismiss={() => !isDirty && onClose()}>
      <DisplayNameForm
        currentName={currentName}
        onClose={onClose}
        onDirtyChange={setDirty}
      />
    </AppDialog>
  );
};
