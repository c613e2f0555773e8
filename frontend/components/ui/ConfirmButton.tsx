import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmButtonProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'> {
  label: string;
}

/** A button that asks before it acts. */
export function ConfirmButton({ label, isDestructive = true, ...sheetProps }: ConfirmButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant={isDestructive ? 'quietDanger' : 'primary'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet {...sheetProps} isDestructive={isDestructive} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
