import { convertMmToPx } from '@surimono/document';
import { useEditorDesign, useEditorState } from '@/contexts/EditorContext';

const MM_PER_POINT = 25.4 / 72;
const MIN_FONT_SIZE = 4;

/** Font sizes are shown in points on a product and in pixels otherwise. The limits are in that unit. */
export function useFontSizeUnit() {
  const { isProduct } = useEditorDesign();
  const longSidePx = useEditorState(({ document }) => Math.max(document.width, document.height));
  const pixelsPerUnit = isProduct ? convertMmToPx(MM_PER_POINT) : 1;
  return {
    unit: isProduct ? 'pt' : 'px',
    pixelsPerUnit,
    minimum: MIN_FONT_SIZE,
    maximum: Math.round(longSidePx / pixelsPerUnit),
  };
}
