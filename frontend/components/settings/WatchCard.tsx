import { useSyncExternalStore, type ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import type { WatchStatus } from '../../services/watchLink';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Fill, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TitledCard } from '../ui/TitledCard';

export function WatchCard(): ReactNode {
  const { watchLink } = useServices();
  const status = useSyncExternalStore(watchLink.onStatusChange, watchLink.status);
  const malformedCount = useAppSelector((state) => state.log.malformedWatchMessages.length);
  return (
    <TitledCard title="Watch">
      <Row $gap="md" aria-live="polite">
        <Badge $color={status.reachable ? 'clearTint' : 'inset'}>
          <Icon name="watch-outline" color={status.reachable ? 'clear' : 'secondaryText'} size={26} />
        </Badge>
        <Fill>
          <Text variant="strong">{status.reachable ? 'Connected' : 'Not connected'}</Text>
          <Text variant="detail">{describeStatus(status)}</Text>
        </Fill>
      </Row>
      {malformedCount > 0 && (
        <Notice
          kind="warning"
          message={`Set aside ${formatCount(malformedCount, 'watch message')} that could not be read.`}
        />
      )}
    </TitledCard>
  );
}

function describeStatus({ paired, installed, reachable }: WatchStatus): string {
  if (reachable) return 'Runs you send arrive as drafts.';
  if (!paired) return 'Pair an Apple Watch or Wear OS watch with this phone.';
  if (!installed) return 'Install Ringbook on your watch.';
  return 'Open Ringbook on your watch. Runs wait there until they are delivered.';
}
