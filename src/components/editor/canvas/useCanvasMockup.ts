import { createMockup, getProductAppearance, type Mockup } from '@surimono/mockups';
import { useEditorDesign } from '@/contexts/EditorContext';
import { useSkinTone } from '@/hooks/useSkinTone';

/** Returns the drawing of the open design's product, or undefined for a digital format. */
export function useCanvasMockup(): Mockup | undefined {
  const { product, variant } = useEditorDesign();
  const [skinTone] = useSkinTone();
  return product && variant && createMockup(getProductAppearance(product, variant, skinTone));
}
