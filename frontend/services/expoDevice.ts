import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Device, HapticKind } from './device';

const KEEP_AWAKE_TAG = 'timer';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  start: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  fault: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  elimination: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  undo: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  stop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Rigid),
  saved: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const expoDevice: Device = {
  playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
  keepScreenAwake() {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG);
  },
};
