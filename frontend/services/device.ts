import type { MarkType } from '../domain/stopwatch';

export type HapticKind = MarkType | 'start' | 'stop' | 'undo' | 'saved';

/** The phone hardware that the timer uses. */
export interface Device {
  playHaptic(kind: HapticKind): void;
  /** Returns a function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
}
