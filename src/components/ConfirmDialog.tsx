import type {ReactNode} from 'react';

import {colors} from '../theme/colors';
import {AppDialog} from './AppDialog';
import {AppText} from './AppText';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {InlineError} from './InlineError';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'destructive' | 'primary';
  isLoading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown under `message`. */
  children?: ReactNode;
}

export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}: Props) => (
  <AppDialog title={title} onDismiss={onCancel}>
    <AppText color={colors.secondaryText}>{message}</AppText>
    {children}
    <InlineError message={error} />
    <ButtonRow>
      <Button label="Cancel" variant="outlined" onPress={onCancel} />
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </ButtonRow>
  </AppDialog>
);
