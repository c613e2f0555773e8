import type { ReactNode } from 'react';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface UnsavedChangesSheetProps {
  guard: LeaveGuard;
  message?: string;
  stayLabel?: string;
  onDiscard?: () => void;
}

export function UnsavedChangesSheet({
  guard,
  message = 'What you entered here will be lost.',
  stayLabel = 'Keep editing',
  onDiscard,
}: UnsavedChangesSheetProps): ReactNode {
  if (!guard.isPromptOpen) return null;

  function handleConfirm(): void {
    onDiscard?.();
    guard.confirmLeave();
  }

  return (
    <ConfirmSheet
      title="Leave without saving?"
      message={message}
      confirmLabel="Leave"
      cancelLabel={stayLabel}
      onConfirm={handleConfirm}
      onClose={guard.cancelLeave}
    />
  );
}
