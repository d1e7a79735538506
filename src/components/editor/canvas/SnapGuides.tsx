import type { Viewport } from '@surimono/editor';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createThemedStyles } from '@/theme';
import type { CanvasFeedback } from './useGestureFeedback';

interface SnapGuidesProps {
  feedback: CanvasFeedback;
  viewport: SharedValue<Viewport>;
}

/** The lines that the dragged selection has snapped to. */
export function SnapGuides({ feedback: { snaps }, viewport }: SnapGuidesProps) {
  const styles = useStyles();
  const verticalStyle = useAnimatedStyle(() => {
    const { guideX } = snaps.get();
    const { scale, x } = viewport.get();
    return {
      opacity: guideX === null ? 0 : 1,
      transform: [{ translateX: (guideX ?? 0) * scale + x }],
    };
  });
  const horizontalStyle = useAnimatedStyle(() => {
    const { guideY } = snaps.get();
    const { scale, y } = viewport.get();
    return {
      opacity: guideY === null ? 0 : 1,
      transform: [{ translateY: (guideY ?? 0) * scale + y }],
    };
  });
  return (
    <>
      <Animated.View style={[styles.guide, styles.vertical, verticalStyle]} />
      <Animated.View style={[styles.guide, styles.horizontal, horizontalStyle]} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  guide: { position: 'absolute', left: -0.5, top: -0.5, backgroundColor: colors.accentFill },
  vertical: { width: 1, height: '100%' },
  horizontal: { width: '100%', height: 1 },
}));
