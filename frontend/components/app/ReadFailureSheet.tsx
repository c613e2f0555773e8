import type { ReactNode } from 'react';
import { formatCount } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { readFailuresAcknowledged } from '../../store/settingsSlice';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Says once that part of the stored log could not be read. */
export function ReadFailureSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const failures = useAppSelector((state) => state.storageStatus.readFailures);
  const isAcknowledged = useAppSelector((state) => state.settings.acknowledgedReadFailures !== null);
  if (isAcknowledged || failures.recordCount + failures.pageCount === 0) return null;

  function acknowledgeFailures(): void {
    dispatch(readFailuresAcknowledged(failures));
  }

  const subject = failures.pageCount > 0 ? 'Part of your log' : formatCount(failures.recordCount, 'record');
  return (
    <Sheet title={`${subject} could not be read`} onClose={acknowledgeFailures}>
      <Text color="secondaryText">
        Everything else is here, and nothing has been overwritten. Ringbook tries again each time it opens.
      </Text>
      <Button label="Continue" onPress={acknowledgeFailures} />
    </Sheet>
  );
}
