import type {ComponentProps} from 'react';

import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

interface Props extends Pick<
  ComponentProps<typeof ConfirmDialog>,
  'title' | 'message' | 'confirmLabel' | 'confirmVariant' | 'children'
> {
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Closes once `onConfirm` resolves, and stays open with the reason if it rejects. */
export const ActionDialog = ({onConfirm, onClose, ...dialogProps}: Props) => {
  const action = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  const cancelDialog = () => {
    // A request in flight cannot be aborted, so its outcome must stay visible.
    if (!action.isRunning) {
      onClose();
    }
  };

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={action.isRunning}
      error={action.errorMessage}
      onConfirm={action.run}
      onCancel={cancelDialog}
    />
  );
};
