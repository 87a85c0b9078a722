import {useState} from 'react';

import {AppDialog} from '../../components/AppDialog';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import type {IconName} from '../../components/Icon';
import {MenuRow} from '../../components/MenuRow';
import {showErrorToast} from '../../components/ToastHost';

interface Props {
  icon: IconName;
  title: string;
  /** What the user must do before they can edit the draft again. */
  hint: string;
  contentLines: string[];
  onDiscard: () => Promise<void>;
}

export const ReadOnlyDraftRow = ({
  icon,
  title,
  hint,
  contentLines,
  onDiscard,
}: Props) => {
  const [openDialog, setOpenDialog] = useState<'content' | 'discard' | null>(
    null,
  );
  const closeDialog = () => setOpenDialog(null);

  const confirmDiscard = () => {
    closeDialog();
    onDiscard().catch(showErrorToast);
  };

  return (
    <>
      <MenuRow
        title={title}
        subtitle={hint}
        icon={icon}
        onPress={() => setOpenDialog('content')}
      />
      {openDialog === 'content' && (
        <AppDialog title={title} onDismiss={closeDialog}>
          <AppText selectable>{contentLines.join('\n')}</AppText>
          <AppText variant="secondary">It stays on this phone. {hint}</AppText>
          <ButtonRow>
            <Button label="Close" variant="outlined" onPress={closeDialog} />
            <Button
              label="Discard"
              variant="destructiveTonal"
              onPress={() => setOpenDialog('discard')}
            />
          </ButtonRow>
        </AppDialog>
      )}
      {openDialog === 'discard' && (
        <ConfirmDialog
          title="Discard this draft?"
          message="It's only on this phone, so it can't be recovered."
          confirmLabel="Discard draft"
          onConfirm={confirmDiscard}
          onCancel={closeDialog}
        />
      )}
    </>
  );
};
