// Lets any screen open the upgrade sheet over itself.

import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { UpgradeSheet, type UpgradeRequest } from '../components/settings/UpgradeSheet';

type RequestUpgrade = (request: UpgradeRequest) => void;

const UpgradeContext = createContext<RequestUpgrade | null>(null);

export function UpgradeProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<UpgradeRequest | null>(null);
  return (
    <UpgradeContext value={setRequest}>
      {children}
      {request && <UpgradeSheet request={request} onClose={() => setRequest(null)} />}
    </UpgradeContext>
  );
}

export function useRequestUpgrade(): RequestUpgrade {
  const requestUpgrade = use(UpgradeContext);
  if (!requestUpgrade) throw new Error('useRequestUpgrade was called outside UpgradeProvider');
  return requestUpgrade;
}
