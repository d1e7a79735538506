import type { SizePx } from '@surimono/document';
import { fitViewport, getViewportLimits } from '@surimono/editor';
import {
  IDENTITY_TRANSFORM,
  RetouchPreview,
  type BrushStroke,
  type RetouchSources,
} from '@surimono/renderer';
import Maximize from 'lucide-react-native/icons/maximize';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '@/components/common/IconButton';
import { MediaImage } from '@/components/common/MediaImage';
import { Checkerboard } from '@/components/rendering/Checkerboard';
import { useDesignRenderer } from '@/contexts/DesignRendererContext';
import { usePlatform } from '@/contexts/PlatformContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { createThemedStyles, MOTION_DURATION_MS, radii, spacing } from '@/theme';
import { FrameOutline } from '../canvas/FrameOutline';
import { ScaledView } from '../canvas/ScaledView';
import { useBrushGesture, type Brush } from './useBrushGesture';

const SIZE_PREVIEW_DURATION_MS = 700;
const BACKDROP_LAYOUT_SIZE = 512;

interface RetouchCanvasProps {
  sources: RetouchSources;
  /** Shown faintly while restoring, so that the member sees what the brush would bring back. */
  originalImageRef: string;
  strokes: BrushStroke[];
  brush: Brush;
  viewSize: SizePx;
  onStroke(stroke: BrushStroke): void;
}

export function RetouchCanvas(props: RetouchCanvasProps) {
  const { sources, originalImageRef, strokes, brush, viewSize, onStroke } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { SceneCanvas } = usePlatform();
  const { skia } = useDesignRenderer().previewResources;
  const { preview, imageRect } = useMemo(
    () => ({
      preview: new RetouchPreview(skia, sources, callback => requestAnimationFrame(callback)),
      imageRect: { x: 0, y: 0, w: sources.size.width, h: sources.size.height },
    }),
    [skia, sources],
  );
  const fittedViewport = useMemo(() => fitViewport(imageRect, viewSize), [imageRect, viewSize]);
  const viewport = useSharedValue(fittedViewport);
  const identityTransform = useSharedValue(IDENTITY_TRANSFORM);
  const { diameterDp } = brush;
  const isResizing = useDebouncedValue(diameterDp, SIZE_PREVIEW_DURATION_MS) !== diameterDp;
  const gesture = useBrushGesture({
    brush,
    viewport,
    limits: getViewportLimits(imageRect, viewSize),
    onSegment: segment => preview.addSegment(segment),
    onStroke,
    onCancel: () => preview.showStrokes(strokes),
  });

  useEffect(() => viewport.set(fittedViewport), [viewport, fittedViewport]);
  useEffect(() => preview.showStrokes(strokes), [preview, strokes]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill}>
          <View aria-hidden style={styles.artwork}>
            <ScaledView rect={imageRect} layoutSize={BACKDROP_LAYOUT_SIZE} viewport={viewport}>
              <Checkerboard />
              {brush.mode === 'restore' && (
                <MediaImage mediaRef={originalImageRef} rendition="proxy" style={styles.original} />
              )}
            </ScaledView>
            <SceneCanvas scene={preview} viewport={viewport} activeTransform={identityTransform} />
          </View>
          <FrameOutline
            accessible
            role="img"
            aria-label={t('images.retouch.canvas')}
            frame={imageRect}
            color="#80808066"
            viewport={viewport}
          />
        </View>
      </GestureDetector>
      {isResizing && <View style={[styles.brush, { width: diameterDp, height: diameterDp }]} />}
      <IconButton
        icon={Maximize}
        iconSize={18}
        label={t('images.retouch.fit')}
        onPress={() =>
          viewport.set(withTiming({ ...fittedViewport }, { duration: MOTION_DURATION_MS }))
        }
        style={styles.fit}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  artwork: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  original: { flex: 1, opacity: 0.3 },
  brush: {
    alignSelf: 'center',
    pointerEvents: 'none',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: '#FFFFFF',
    backgroundColor: `${colors.accentFill}80`,
  },
  fit: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    backgroundColor: colors.surfaceCard,
  },
}));
