import {useState} from 'react';

import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';

const TEXTS = {
  newCard: {
    label: 'Discard draft',
    message: 'The answers on this card will be deleted.',
  },
  edit: {label: 'Discard changes', message: 'The saved card stays as it was.'},
};

interface Props {
  isEdit: boolean;
  onDiscard: () => void;
}

export const DiscardDraftButton = ({isEdit, onDiscard}: Props) => {
  const [isConfirming, setConfirming] = useState(false);
  const {label, message} = isEdit ? TEXTS.edit : TEXTS.newCard;

  const confirmDiscard = () => {
    setConfirming(false);
    onDiscard();
  };

  return (
    <>
      <Button
        label={label}
        icon="trash-can-outline"
        variant="destructiveTonal"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`${label}?`}
          message={message}
          confirmLabel="Discard"
          onConfirm={confirmDiscard}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
};
