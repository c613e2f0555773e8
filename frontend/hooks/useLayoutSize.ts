import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of the view that is given `onLayout`. Zero until its first layout. */
export function useLayoutSize(): LayoutSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures zero; keeping the last size avoids a redraw on return.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }
  return { width, height, onLayout };
}
