import { getShapePathData, type ShapeLayer } from '@surimono/document';
import { createShapeLayer } from '@surimono/editor';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import { PanelAction } from '../controls/PanelAction';

export const PREVIEW_SIZE = 26;
const PREVIEW_DOCUMENT_SIZE = { width: 100, height: 100 };
/** Outlining the preview makes a line thick enough to see. */
const PREVIEW_STROKE_WIDTH = 3;

export function ShapeTile({ shape, onPress }: { shape: ShapeLayer['shape']; onPress(): void }) {
  const { t } = useTranslation();
  const color = useTheme().colors.textPrimary;
  const layer = createShapeLayer(PREVIEW_DOCUMENT_SIZE, { shape });
  const inset = PREVIEW_STROKE_WIDTH / 2;
  return (
    <PanelAction label={t(`editor.shapes.${shape}`)} onPress={onPress}>
      <Svg
        width={PREVIEW_SIZE}
        height={PREVIEW_SIZE}
        viewBox={`${-inset} ${-inset} ${layer.w + 2 * inset} ${layer.h + 2 * inset}`}
      >
        <Path
          d={getShapePathData(layer)}
          fill={color}
          stroke={color}
          strokeWidth={PREVIEW_STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </PanelAction>
  );
}
