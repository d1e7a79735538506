import type { Rect } from '@surimono/document';
import { convertToViewRect, type Viewport } from '@surimono/editor';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface ScaledViewProps {
  /** In document pixels. */
  rect: Rect;
  /** The longer side at which the children are laid out, whatever the zoom. */
  layoutSize: number;
  viewport: SharedValue<Viewport>;
}

/** Follows the viewport by a transform alone, so that zooming never enlarges its backing bitmap. */
export function ScaledView({
  rect,
  layoutSize,
  viewport,
  children,
}: PropsWithChildren<ScaledViewProps>) {
  const layoutScale = layoutSize / Math.max(rect.w, rect.h);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = convertToViewRect(rect, viewport.get());
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: viewport.get().scale / layoutScale },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.view,
        { width: rect.w * layoutScale, height: rect.h * layoutScale },
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
