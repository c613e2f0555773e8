// One line of text between two bands. It never covers a button.

import type { ReactElement } from 'react';
import { Label } from './Label';

export function StatusLine({ text }: { text: string | null }): ReactElement | null {
  if (text === null) return null;
  // Unlike View, the native Text ignores aria-live.
  return (
    <Label size="label" role="status" accessibilityLiveRegion="polite" adjustsFontSizeToFit>
      {text}
    </Label>
  );
}
