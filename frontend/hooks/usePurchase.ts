import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { RestoreOutcome } from '../services/billing';
import { unlockVerified } from '../store/settingsSlice';
import { useAppDispatch } from './useStore';

const OUTCOME_MESSAGES: Record<RestoreOutcome, string> = {
  unlocked: 'Ringbook is unlocked. Thank you.',
  cancelled: 'Cancelled. Nothing was charged.',
  pending: 'Your payment is pending. Ringbook unlocks when it clears.',
  offline: 'The store cannot be reached. Try again when you have signal.',
  failed: 'That did not go through. You can try again.',
  notFound: 'No purchase was found for this store account.',
};

interface Purchase {
  isBusy: boolean;
  message: string | null;
  startPurchase(): void;
  startRestore(): void;
}

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<RestoreOutcome | 'idle' | 'busy'>('idle');

  async function trackRequest(request: Promise<RestoreOutcome>): Promise<void> {
    setStatus('busy');
    const outcome = await request;
    if (outcome === 'unlocked') dispatch(unlockVerified(Date.now()));
    setStatus(outcome);
  }

  return {
    isBusy: status === 'busy',
    message: status === 'idle' || status === 'busy' ? null : OUTCOME_MESSAGES[status],
    startPurchase: () => void trackRequest(billing.purchase()),
    startRestore: () => void trackRequest(billing.restore()),
  };
}
