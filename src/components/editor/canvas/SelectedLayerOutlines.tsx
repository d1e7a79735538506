import { listSelectedLayers, type Viewport } from '@surimono/editor';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { useEditorState } from '@/contexts/EditorContext';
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
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: (activeGesture.get()?.kind ?? 'viewport') === 'viewport' ? 1 : 0,
  }));
  const outlinedLayers = useEditorState(
    useShallow(state => {
      const count = state.selectedLayerIds.length;
      return count > 1 && count <= MAX_OUTLINE_COUNT ? listSelectedLayers(state) : [];
    }),
  );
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
