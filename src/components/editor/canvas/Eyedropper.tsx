import type { Point } from '@surimono/document';
import { convertToDocumentPoint, type Viewport } from '@surimono/editor';
import type { Scene } from '@surimono/renderer';
import Pipette from 'lucide-react-native/icons/pipette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { Notice } from '@/components/common/Notice';
import { useRequestColor, type ColorRequest } from '@/contexts/EditorContext';
import { createThemedStyles, radii, spacing } from '@/theme';
import { HANDLE_COLOR, HANDLE_SHADOW } from './overlayColors';
import { useCanvasMockup } from './useCanvasMockup';

const SAMPLE_SIZE = 56;
/** Lifts the sample clear of the finger. */
const SAMPLE_OFFSET = 32;

interface EyedropperProps {
  request: ColorRequest;
  scene: Scene;
  viewport: SharedValue<Viewport>;
}

/** Covers the canvas, shows the color under the finger, and picks it when the finger lifts. */
export function Eyedropper({ request, scene, viewport }: EyedropperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const requestColor = useRequestColor();
  const surfaceColor = useCanvasMockup()?.surfaceColor;
  const [sample, setSample] = useState<(Point & { color?: string }) | null>(null);
  const readColor = (point: Point) =>
    scene.getColorAt(convertToDocumentPoint(point, viewport.get())) ?? surfaceColor;
  const showSample = ({ x, y }: Point) => setSample({ x, y, color: readColor({ x, y }) });

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(event => showSample(event))
    .onUpdate(event => showSample(event))
    .onTouchesUp(({ changedTouches: [touch] }) => {
      const color = touch && readColor(touch);
      if (color) {
        request.onPick(color);
        requestColor(null);
      }
    })
    .onFinalize(() => setSample(null));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {sample ? (
        <View
          style={[
            styles.sample,
            {
              left: sample.x - SAMPLE_SIZE / 2,
              top: Math.max(0, sample.y - SAMPLE_SIZE - SAMPLE_OFFSET),
              backgroundColor: sample.color,
            },
          ]}
        />
      ) : (
        <Notice
          icon={Pipette}
          message={t('editor.color.eyedropperHint')}
          action={{ label: t('common.cancel'), onPress: () => requestColor(null) }}
          style={styles.hint}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  sample: {
    position: 'absolute',
    width: SAMPLE_SIZE,
    height: SAMPLE_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: HANDLE_COLOR,
    boxShadow: HANDLE_SHADOW,
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    backgroundColor: colors.surfaceCard,
  },
}));
