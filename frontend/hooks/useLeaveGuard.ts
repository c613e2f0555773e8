import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isPromptOpen: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Runs `navigate` unguarded. Later calls are ignored, so a double tap leaves only once. */
  leaveWithoutPrompt(navigate: () => void): void;
}

/** Holds back the back button and the back gesture while `hasUnsavedWork` is true. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveWithoutPrompt(navigate: () => void): void {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    setBlockedAction(null);
    navigate();
  }

  return {
    isPromptOpen: blockedAction !== null,
    confirmLeave: () => leaveWithoutPrompt(() => blockedAction && navigation.dispatch(blockedAction)),
    cancelLeave: () => setBlockedAction(null),
    leaveWithoutPrompt,
  };
}
