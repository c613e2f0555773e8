// The production WearServices.

import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';
import { loadWearLinkModule } from '../../../frontend/modules/watch-link';
import type { HapticCue } from '../domain/hapticCue';
import type { WearServices } from './wearServices';

/** Alternating pause and pulse durations. The system's own click effects are too faint at a sprint. */
const VIBRATION_PATTERNS_MS: Record<HapticCue, number[]> = {
  click: [0, 25],
  start: [0, 120],
  fault: [0, 220],
  refusal: [0, 90, 90, 90],
  eliminationPrompt: [0, 90, 90, 90, 90, 90, 90, 400],
  elimination: [0, 700],
  stop: [0, 300, 120, 300],
  undo: [0, 35, 50, 35, 50, 35],
};

export function createDeviceServices(): WearServices {
  return {
    link: loadWearLinkModule(),
    playHaptic: (cue) => Vibration.vibrate(VIBRATION_PATTERNS_MS[cue]),
    keepScreenOn,
    createRunId: randomUUID,
  };
}

function keepScreenOn(): () => void {
  const logFailure = (error: unknown): void => console.warn('Keep-awake request failed', error);
  activateKeepAwakeAsync().catch(logFailure);
  return () => {
    deactivateKeepAwake().catch(logFailure);
  };
}
