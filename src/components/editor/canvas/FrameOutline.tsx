import type { Rect } from '@surimono/document';
import type { Viewport } from '@surimono/editor';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getFrameStyle } from './frameStyle';

interface FrameOutlineProps extends ViewProps {
  /** In document pixels. */
  frame: Rect & { rotation?: number };
  color: string;
  viewport: SharedValue<Viewport>;
}

/** A rectangle of the document, outlined one point wide at every zoom. */
export function FrameOutline({
  frame: { x, y, w, h, rotation = 0 },
  color,
  viewport,
  ...viewProps
}: FrameOutlineProps) {
  const animatedStyle = useAnimatedStyle(() =>
    getFrameStyle({ x, y, w, h, rotation }, viewport.get()),
  );
  return (
    <Animated.View {...viewProps} style={[styles.outline, { borderColor: color }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', left: 0, top: 0, borderWidth: 1 },
});
