import {
  createLayer,
  getCenter,
  getUncroppedSize,
  positionCrop,
  type ImageLayer,
  type Point,
  type Rect,
} from '@surimono/document';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Checkerboard } from '@/components/rendering/Checkerboard';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useRenderedImage, type ImageRender } from '@/hooks/useRenderedImage';
import { renderLayerPreview } from '@/rendering/renderLayerPreview';
import { createThemedStyles, radii, spacing } from '@/theme';
import { getSliderAccessibility } from '../controls/sliderAccessibility';
import { useScrubGesture } from '../controls/useScrubGesture';
import { formatPercent } from '../controls/valueFormats';
import { CropWindowFrame } from './CropWindowFrame';

const PREVIEW_SIDE_PX = 480;
const IMAGE_HEIGHT = 116;
const STAGE_HEIGHT = IMAGE_HEIGHT + 2 * spacing.sm;
/** The distance of one screen reader step, in points. */
const ACCESSIBLE_STEP = 8;

/** The whole image with a draggable window over the part that the frame shows. */
export function CropWindow({ layer, onChange }: { layer: ImageLayer; onChange(crop: Rect): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { crop, imageRef } = layer;
  // Drawn from the editor's own proxy, so it is available offline; the view restores its proportions.
  const { uri } = useRenderedImage(
    useCallback<ImageRender>(
      (renderer, signal) => {
        const uncroppedLayer = createLayer('image', { x: 0, y: 0, w: 1, h: 1, imageRef });
        return renderLayerPreview(renderer, uncroppedLayer, { sidePx: PREVIEW_SIDE_PX, signal });
      },
      [imageRef],
    ),
  );
  const [stageWidth, handleLayout] = useLayoutWidth();
  const center = getCenter(crop);
  const dragStartRef = useRef({ touch: center, center });
  const uncropped = getUncroppedSize(layer);
  const scale = Math.min(stageWidth / uncropped.width, IMAGE_HEIGHT / uncropped.height);
  const size = { width: uncropped.width * scale, height: uncropped.height * scale };
  const scaleX = layer.flipX ? -1 : 1;
  const scaleY = layer.flipY ? -1 : 1;

  function moveWindow(origin: Point, deltaX: number, deltaY: number) {
    onChange(
      positionCrop(crop, {
        x: origin.x + (deltaX * scaleX) / size.width,
        y: origin.y + (deltaY * scaleY) / size.height,
      }),
    );
  }

  const gesture = useScrubGesture({
    axes: 'both',
    onTouch: ({ x, y }) => {
      dragStartRef.current = { touch: { x, y }, center };
    },
    onDrag: ({ x, y }) => {
      const start = dragStartRef.current;
      moveWindow(start.center, x - start.touch.x, y - start.touch.y);
    },
    onTap: ({ x, y }) => moveWindow({ x: 0.5, y: 0.5 }, x - stageWidth / 2, y - STAGE_HEIGHT / 2),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getSliderAccessibility({
          label: t('effects.crop.position'),
          value: center.x,
          minimum: 0,
          maximum: 1,
          valueText: t('effects.crop.positionValue', {
            x: formatPercent(center.x),
            y: formatPercent(center.y),
          }),
          onStep: direction => moveWindow(center, direction * ACCESSIBLE_STEP, 0),
          extraActions: (['up', 'down'] as const).map(name => ({
            name,
            label: t(`effects.crop.${name}`),
            onActivate: () =>
              moveWindow(center, 0, name === 'up' ? -ACCESSIBLE_STEP : ACCESSIBLE_STEP),
          })),
        })}
        onLayout={handleLayout}
        style={styles.stage}
      >
        <View aria-hidden style={[size, styles.picture, { transform: [{ scaleX }, { scaleY }] }]}>
          <Checkerboard />
          {uri !== undefined && <Image source={{ uri }} resizeMode="stretch" style={size} />}
          <CropWindowFrame crop={crop} {...size} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  stage: {
    height: STAGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceControl,
  },
  picture: { pointerEvents: 'none' },
}));
