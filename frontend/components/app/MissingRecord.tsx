import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Stands in for a screen whose record has been deleted. */
export function MissingRecord({ noun }: { noun: 'dog' | 'run' }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Deleted" />
      <EmptyState
        icon="trash-outline"
        title={`This ${noun} was deleted`}
        message="Go back to see the rest of your log."
      />
    </Screen>
  );
}
