import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useAppNavigation} from '../../hooks/useAppNavigation';

interface Props {
  hasChanges: boolean;
  /** Closes the screen without a question once true: the changes are saved. */
  isFinished?: boolean;
  message: string;
}

/** Asks before Back, a swipe or Android Back discards a screen's unsaved changes. */
export const DiscardChangesGuard = ({
  hasChanges,
  isFinished = false,
  message,
}: Props) => {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges && !isFinished, ({data}) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    blockedAction && (
      <ConfirmDialog
        title="Discard changes?"
        message={message}
        confirmLabel="Discard"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
};
