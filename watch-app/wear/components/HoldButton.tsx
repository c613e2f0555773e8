// A button that ignores a brief touch. It reports when the press began, not when the hold completed.
// It has its own timer, because onLongPress is cancelled once the finger moves 10 points.

import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { BandButton, type BandButtonProps } from './BandButton';

const HOLD_DURATION_MS = 500;

interface HoldButtonProps extends Pick<
  BandButtonProps,
  'title' | 'titleSize' | 'fill' | 'placement' | 'disabled'
> {
  onHold(pressedAtMs: number): void;
}

export function HoldButton({ onHold, ...buttonProps }: HoldButtonProps): ReactElement {
  const [pressedAtMs, setPressedAtMs] = useState<number | null>(null);
  const completeHold = useEffectEvent(onHold);

  useEffect(() => {
    if (pressedAtMs === null) return undefined;
    const timer = setTimeout(() => completeHold(pressedAtMs), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pressedAtMs]);

  return (
    <BandButton
      detail={buttonProps.disabled ? undefined : 'Hold'}
      aria-label={buttonProps.title}
      onPressIn={() => setPressedAtMs(Date.now())}
      onPressOut={() => setPressedAtMs(null)}
      // A screen reader's double tap is already deliberate, so it needs no hold.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onHold(Date.now())}
      {...buttonProps}
    />
  );
}
