import { inflateRect, type Rect } from '@surimono/document';
import type { Viewport } from '@surimono/editor';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';
import { useEditor } from '@/contexts/EditorContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { FrameOutline } from './FrameOutline';
import { BLEED_COLOR, PAGE_EDGE_COLOR, PRINT_AREA_COLOR } from './overlayColors';

interface PageOutlineProps {
  pageRect: Rect;
  viewport: SharedValue<Viewport>;
}

/** The edge of the design, and on a product the edge of its bleed. */
export function PageOutline({ pageRect, viewport }: PageOutlineProps) {
  const { t } = useTranslation();
  const { bleedPx } = useEditor();
  const { formatSize } = useLengthUnit();
  return (
    <>
      {bleedPx > 0 && (
        <FrameOutline
          frame={inflateRect(pageRect, bleedPx)}
          color={BLEED_COLOR}
          viewport={viewport}
        />
      )}
      <FrameOutline
        accessible
        role="img"
        aria-label={t('editor.canvas.label', { size: formatSize(pageRect) })}
        frame={pageRect}
        color={bleedPx > 0 ? PRINT_AREA_COLOR : PAGE_EDGE_COLOR}
        viewport={viewport}
      />
    </>
  );
}
