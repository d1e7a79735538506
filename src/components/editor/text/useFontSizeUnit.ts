import { POINTS_PER_INCH, PRINT_DPI } from '@surimono/document';
import { useEditorDesign, useEditorState } from '@/contexts/EditorContext';

const MIN_FONT_SIZE = 4;

/** Font sizes are shown in points on a product and in pixels otherwise. The limits are in that unit. */
export function useFontSizeUnit() {
  const { isProduct } = useEditorDesign();
  const longSidePx = useEditorState(({ document }) => Math.max(document.width, document.height));
  const pxPerUnit = isProduct ? PRINT_DPI / POINTS_PER_INCH : 1;
  return {
    unit: isProduct ? 'pt' : 'px',
    pxPerUnit,
    minimum: MIN_FONT_SIZE,
    maximum: Math.round(longSidePx / pxPerUnit),
  };
}
