import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { FREE_DOG_LIMIT, FREE_RUN_LIMIT } from '../../domain/freeTier';
import { usePurchase } from '../../hooks/usePurchase';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsUnlocked } from '../../store/selectors';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Fill, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const REASON_TEXTS = {
  dogs: `The free version holds ${FREE_DOG_LIMIT} dog.`,
  runs: `The free version holds ${FREE_RUN_LIMIT} runs.`,
  feature: 'Keep every dog’s whole career in your pocket.',
};
const BENEFITS = ['Unlimited dogs and runs', 'Compare dogs side by side', 'Export and back up your log'];

export interface UpgradeRequest {
  reason: keyof typeof REASON_TEXTS;
  onUnlocked?: () => void;
  onKeepAsDraft?: () => void;
}

export function UpgradeSheet({
  request,
  onClose,
}: {
  request: UpgradeRequest;
  onClose: () => void;
}): ReactNode {
  const { billing } = useServices();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const { isBusy, message, startPurchase, startRestore } = usePurchase();
  const [price, setPrice] = useState<string | null>(null);

  useEffect(() => {
    void billing.getPrice().then(setPrice);
  }, [billing]);

  // Driven by the entitlement, because a pending payment can clear while the sheet is open.
  const handleUnlock = useEffectEvent(() => {
    onClose();
    request.onUnlocked?.();
  });
  useEffect(() => {
    if (isUnlocked) handleUnlock();
  }, [isUnlocked]);

  function keepAsDraft(): void {
    onClose();
    request.onKeepAsDraft?.();
  }

  return (
    <Sheet title="Unlock Ringbook" onClose={onClose}>
      <Text color="secondaryText">{REASON_TEXTS[request.reason]}</Text>
      <Column>
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Icon name="checkmark-circle" color="accent" />
            <Fill>
              <Text variant="strong">{benefit}</Text>
            </Fill>
          </Row>
        ))}
      </Column>
      <Text color="secondaryText">
        Pay once. No subscription.{price === null && ' The store shows the price first.'}
      </Text>
      {message !== null && <Notice message={message} />}
      <Column>
        <Button
          label={price === null ? 'Unlock' : `Unlock for ${price}`}
          disabled={isBusy}
          onPress={startPurchase}
        />
        {request.onKeepAsDraft && (
          <Button label="Keep as a draft" variant="secondary" onPress={keepAsDraft} />
        )}
        <Row>
          <Button label="Restore purchase" variant="quiet" disabled={isBusy} onPress={startRestore} />
          <Fill>
            <Button label="Not now" variant="quiet" onPress={onClose} />
          </Fill>
        </Row>
      </Column>
    </Sheet>
  );
}
