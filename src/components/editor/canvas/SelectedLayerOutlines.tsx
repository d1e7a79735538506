import type { Viewport } from '@surimono/editor';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSelectedLayers } from '@/contexts/EditorContext';
import { useTheme } from '@/theme';
import { FrameOutline } from './FrameOutline';
import type { CanvasFeedback } from './useGestureFeedback';

/** Each outline is updated on every frame of a pan, so a larger selection shows only its bounds. */
const MAX_OUTLINE_COUNT = 40;

interface SelectedLayerOutlinesProps {
  feedback: CanvasFeedback;
  viewport: SharedValue<Viewport>;
}

/** Outlines each layer of a multiple selection, except while it is being transformed. */
export function SelectedLayerOutlines({
  feedback: { activeGesture },
  viewport,
}: SelectedLayerOutlinesProps) {
  const { colors } = useTheme();
  const layers = useSelectedLayers();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: (activeGesture.get()?.kind ?? 'viewport') === 'viewport' ? 1 : 0,
  }));
  const outlinedLayers = layers.length > 1 && layers.length <= MAX_OUTLINE_COUNT ? layers : [];
  return (
    <Animated.View style={[styles.origin, animatedStyle]}>
      {outlinedLayers.map(layer => (
        <FrameOutline key={layer.id} frame={layer} color={colors.accentFill} viewport={viewport} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', inset: 0 },
});
