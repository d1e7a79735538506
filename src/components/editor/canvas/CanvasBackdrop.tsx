import { convertMmToPx, type Rect } from '@surimono/document';
import type { Viewport } from '@surimono/editor';
import type { SharedValue } from 'react-native-reanimated';
import { MockupPaths } from '@/components/products/MockupPaths';
import { Checkerboard } from '@/components/rendering/Checkerboard';
import { ScaledView } from './ScaledView';
import { useCanvasMockup } from './useCanvasMockup';

const CHECKERBOARD_LAYOUT_SIZE = 400;
const MOCKUP_LAYOUT_SIZE = 640;

interface CanvasBackdropProps {
  pageRect: Rect;
  viewport: SharedValue<Viewport>;
}

/** What shows through the design: the product at true scale, or the transparency pattern. */
export function CanvasBackdrop({ pageRect, viewport }: CanvasBackdropProps) {
  const mockup = useCanvasMockup();
  if (!mockup) {
    return (
      <ScaledView rect={pageRect} layoutSize={CHECKERBOARD_LAYOUT_SIZE} viewport={viewport}>
        <Checkerboard />
      </ScaledView>
    );
  }
  const { sizeMm, printArea, basePaths, shadingPaths } = mockup;
  const side = convertMmToPx(sizeMm);
  const rect = { x: -convertMmToPx(printArea.x), y: -convertMmToPx(printArea.y), w: side, h: side };
  return (
    <ScaledView rect={rect} layoutSize={MOCKUP_LAYOUT_SIZE} viewport={viewport}>
      <MockupPaths paths={basePaths} sizeMm={sizeMm} />
      <MockupPaths paths={shadingPaths} sizeMm={sizeMm} />
    </ScaledView>
  );
}
