import {useState} from 'react';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {showErrorToast, showToast} from '../../components/ToastHost';
import type {ScoutCard} from '../../domain/scoutCard';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {deleteCard} from '../../store/scoutCards/scoutCards.thunks';

interface Props {
  card: ScoutCard;
}

export const CardActions = ({card}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isConfirming, setConfirming] = useState(false);

  const editCard = () =>
    navigation.replace('CardEditor', {
      eventKey: card.eventKey,
      teamNumber: card.teamNumber,
      cardId: card.id,
    });

  const confirmDeletion = () => {
    navigation.goBack();
    dispatch(deleteCard(card)).then(
      () => showToast('success', 'Card deleted'),
      showErrorToast,
    );
  };

  return (
    <>
      <BottomBar>
        <Button
          label="Delete"
          icon="trash-can-outline"
          variant="destructiveTonal"
          onPress={() => setConfirming(true)}
        />
        <Button label="Edit card" icon="pencil-outline" onPress={editCard} />
      </BottomBar>
      {isConfirming && (
        <ConfirmDialog
          title="Delete this card?"
          message="It will be removed for the whole team, and from the compiled figures."
          confirmLabel="Delete card"
          onConfirm={confirmDeletion}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
};
