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

export const DisplayNameDialog = ({currentName, onClose}: Props) => {
  const dispatch = useAppDispatch();
  const {values, getFieldProps, submit, submission} = useSchemaForm({
    initialValues: {displayName: currentName},
    schema: updateDisplayNameSchema,
    onSubmit: async submittedValues => {
      const {displayName} = updateDisplayNameSchema.cast(submittedValues);
      await dispatch(updateDisplayName(displayName));
      showToast('success', 'Name changed.');
      onClose();
    },
  });

  // A stray tap outside the dialog must not discard a typed name.
  const closeIfUnchanged = () => {
    if (values.displayName === currentName) {
      onClose();
    }
  };

  return (
    <AppDialog title="Change your name" onDismiss={closeIfUnchanged}>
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
    </AppDialog>
  );
};
