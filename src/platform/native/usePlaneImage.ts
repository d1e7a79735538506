import type { SkImage, SkRect } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

export const EMPTY_RECT: SkRect = { x: 0, y: 0, width: 0, height: 0 };

/** Returns the animated props of one Skia `Image`. */
export function usePlaneImage() {
  const image = useSharedValue<SkImage | null>(null);
  const rect = useSharedValue(EMPTY_RECT);
  return useMemo(() => ({ image, rect }), [image, rect]);
}
