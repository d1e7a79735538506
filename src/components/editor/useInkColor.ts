import { getDocumentRect, type Rect } from '@surimono/document';
import { colord } from 'colord';
import { useEditor, useEditorScene } from '@/contexts/EditorContext';
import { useCanvasMockup } from './canvas/useCanvasMockup';

const DARK_INK_COLOR = '#141316';
export const LIGHT_INK_COLOR = '#FFFFFF';
/** Fractions of the sampled area's sides. */
const SAMPLE_POSITIONS = [0.35, 0.5, 0.65];

/** Returns a function that picks black or white, whichever shows at the center of `area` or else of the canvas. */
export function useInkColor(): (area?: Rect) => string {
  const editor = useEditor();
  const scene = useEditorScene();
  const surfaceColor = useCanvasMockup()?.surfaceColor ?? LIGHT_INK_COLOR;
  return area => {
    const { x, y, w, h } = area ?? getDocumentRect(editor.getState().document);
    const colors = SAMPLE_POSITIONS.flatMap(column =>
      SAMPLE_POSITIONS.map(
        row => scene.getColorAt({ x: x + column * w, y: y + row * h }) ?? surfaceColor,
      ),
    );
    const darkCount = colors.filter(color => colord(color).isDark()).length;
    return darkCount > colors.length / 2 ? LIGHT_INK_COLOR : DARK_INK_COLOR;
  };
}
