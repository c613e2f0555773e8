import { useEffect, useState } from 'react';
import { DOUBLE_TAP_WINDOW_MS } from '../../../frontend/components/ui/doubleTap';

/** False just after the screen changes, so that a double tap on Start does not mark a fault. */
export function useIsInputEnabled(screenName: string): boolean {
  const [enabledScreenName, setEnabledScreenName] = useState(screenName);
  useEffect(() => {
    const timer = setTimeout(() => setEnabledScreenName(screenName), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [screenName]);
  return enabledScreenName === screenName;
}
