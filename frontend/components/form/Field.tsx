import type { PropsWithChildren, ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && <Text variant="detail">{hint}</Text>}
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="control" color="coral" role="alert">
      {message}
    </Text>
  );
}
