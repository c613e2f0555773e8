import { useRequestUpgrade } from '../contexts/UpgradeContext';
import type { SaveThunk } from '../store/saveThunks';
import { useAppDispatch } from './useStore';

interface SaveCallbacks {
  onSaved: () => void;
  onKeepAsDraft?: () => void;
}

/** Dispatches a save. If the free tier refuses it, offers the unlock and saves after a purchase. */
export function useLimitedSave(): (save: SaveThunk, callbacks: SaveCallbacks) => void {
  const dispatch = useAppDispatch();
  const requestUpgrade = useRequestUpgrade();

  return function trySave(save, callbacks) {
    const exceededLimit = dispatch(save);
    if (!exceededLimit) return callbacks.onSaved();
    requestUpgrade({
      reason: exceededLimit,
      onUnlocked: () => trySave(save, callbacks),
      onKeepAsDraft: callbacks.onKeepAsDraft,
    });
  };
}
