// Everything that the Wear OS app needs from its platform.

import type { WearLinkModule } from '../../../frontend/modules/watch-link';
import type { HapticCue } from '../domain/hapticCue';

export interface WearServices {
  link: WearLinkModule;
  playHaptic(cue: HapticCue): void;
  /** Returns a function that lets the screen sleep again. */
  keepScreenOn(): () => void;
  createRunId(): string;
}
