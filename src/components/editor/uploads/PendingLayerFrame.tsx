import type { Viewport } from '@surimono/editor';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { ThemedText } from '@/components/common/ThemedText';
import { UploadPhaseIcon } from '@/components/images/UploadPhaseIcon';
import { useUploadStatus } from '@/hooks/useUploadStatus';
import { createThemedStyles, spacing } from '@/theme';
import { getFrameStyle } from '../canvas/frameStyle';
import type { CanvasFeedback } from '../canvas/useGestureFeedback';
import type { PendingLayer } from './usePendingLayers';

export interface CanvasOverlayProps {
  feedback: CanvasFeedback;
  viewport: SharedValue<Viewport>;
}

/** Stands in for an image that cannot be drawn. During a drag, its selection outline does. */
export function PendingLayerFrame({
  layer: { id, x, y, w, h, rotation },
  entry,
  feedback: { activeGesture },
  viewport,
}: PendingLayer & CanvasOverlayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phase } = useUploadStatus(entry);
  const animatedStyle = useAnimatedStyle(() => {
    const gesture = activeGesture.get();
    const isDragged = gesture && gesture.kind !== 'viewport' && gesture.layerIds.includes(id);
    return {
      ...getFrameStyle({ x, y, w, h, rotation }, viewport.get()),
      opacity: isDragged ? 0 : 1,
    };
  });
  return (
    <Animated.View style={[styles.frame, animatedStyle]}>
      <UploadPhaseIcon phase={phase} size={24} />
      <ThemedText variant="footnote" centered aria-live="polite" style={styles.label}>
        {t(`images.phases.${phase}`)}
      </ThemedText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    backgroundColor: `${colors.surfaceCard}E6`,
  },
  label: { marginHorizontal: spacing.sm },
}));
