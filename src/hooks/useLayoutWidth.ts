import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, 0 before its first layout, and the handler that measures it. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another may measure 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }
  return [width, handleLayout] as const;
}
