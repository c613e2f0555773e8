import type { ReactNode } from 'react';
import { useRequestUpgrade } from '../../contexts/UpgradeContext';
import { FREE_RUN_LIMIT } from '../../domain/freeTier';
import { formatRateCount } from '../../domain/statistics/figureText';
import { usePurchase } from '../../hooks/usePurchase';
import { useAppSelector } from '../../hooks/useStore';
import { selectConfirmedRunCount, selectIsUnlocked } from '../../store/selectors';
import { ActionRow } from '../ui/ActionRow';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { TitledCard } from '../ui/TitledCard';

export function UnlockCard(): ReactNode {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const runCount = useAppSelector(selectConfirmedRunCount);
  const requestUpgrade = useRequestUpgrade();
  const { isBusy, message, startRestore } = usePurchase();
  return (
    <TitledCard title={isUnlocked ? 'Unlocked' : 'Free version'}>
      {isUnlocked ? (
        <Text color="secondaryText">Every feature is yours for good.</Text>
      ) : (
        <>
          <ProgressBar
            label="Runs used"
            fraction={runCount / FREE_RUN_LIMIT}
            valueText={formatRateCount({ count: runCount, total: FREE_RUN_LIMIT })}
          />
          <Button label="Unlock Ringbook" onPress={() => requestUpgrade({ reason: 'feature' })} />
        </>
      )}
      <ActionRow icon="refresh-outline" title="Restore purchase" disabled={isBusy} onPress={startRestore} />
      {message !== null && <Notice message={message} />}
    </TitledCard>
  );
}
