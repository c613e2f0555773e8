import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScrollBody } from '../ui/Screen';

/** A navigator's `screenLayout`. It confines a crash to one screen; the store is outside it. */
export function renderScreenBoundary({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useNavigation();

  function returnHome(): void {
    navigation.navigate('Home', { screen: 'Dogs' }, { pop: true });
    resetErrorBoundary();
  }

  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon="bandage-outline"
          title="Something went wrong"
          message="Your saved dogs and runs are safe."
        >
          <Button label="Back to Dogs" onPress={returnHome} />
          <Button label="Try again" variant="quiet" onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
