import { colord } from 'colord';
import { useEditor, useEditorScene } from '@/contexts/EditorContext';
import { useCanvasMockup } from './canvas/useCanvasMockup';

const DARK_INK_COLOR = '#141316';
export const LIGHT_INK_COLOR = '#FFFFFF';
/** Fractions of the document's sides, around the center where new layers appear. */
const SAMPLE_POSITIONS = [0.35, 0.5, 0.65];

/** Returns a function that picks black or white, whichever shows at the center of the canvas. */
export function useInkColor(): () => string {
  const editor = useEditor();
  const scene = useEditorScene();
  const surfaceColor = useCanvasMockup()?.surfaceColor ?? LIGHT_INK_COLOR;
  return () => {
    const { width, height } = editor.getState().document;
    const colors = SAMPLE_POSITIONS.flatMap(x =>
      SAMPLE_POSITIONS.map(y => scene.getColorAt({ x: x * width, y: y * height }) ?? surfaceColor),
    );
    const darkCount = colors.filter(color => colord(color).isDark()).length;
    return darkCount > colors.length / 2 ? LIGHT_INK_COLOR : DARK_INK_COLOR;
  };
}
