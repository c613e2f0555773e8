import type { Outcome } from '../domain/scoring';
import type { ColorName } from './tokens';

export type Tone = Outcome | 'accent' | 'alert';

/** A text colour and the tint that it is drawn on. */
export const tones: Record<Tone, { color: ColorName; tint: ColorName }> = {
  clear: { color: 'clear', tint: 'clearTint' },
  faulted: { color: 'faulted', tint: 'faultedTint' },
  eliminated: { color: 'eliminated', tint: 'eliminatedTint' },
  nfc: { color: 'secondaryText', tint: 'inset' },
  accent: { color: 'accent', tint: 'accentTint' },
  alert: { color: 'coral', tint: 'coralTint' },
};
