import type { ReactNode } from 'react';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** `onClose` is called for either answer, before `onConfirm`. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      <Column>
        <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={handleConfirm} />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
