import { clampNumber } from '@surimono/document';
import { PREVIEW_UNITS_PER_EM, type FontPreview } from '@surimono/fonts';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getToneColor, useTheme, type Tone } from '@/theme';

const FONT_SIZE = 21;
/** Enlarges script faces, whose letters are small for their em. */
const MIN_HEIGHT = 19;
const MAX_HEIGHT = 36;

interface FontNamePreviewProps {
  preview: FontPreview;
  tone: Tone;
}

/** Draws a family's name from its prepared outline, scaled down if the row is narrower. */
export const FontNamePreview = memo(function NamePreview({ preview, tone }: FontNamePreviewProps) {
  const { colors } = useTheme();
  const [left, top, right, bottom] = preview.bounds;
  const height = clampNumber(
    ((bottom - top) * FONT_SIZE) / PREVIEW_UNITS_PER_EM,
    MIN_HEIGHT,
    MAX_HEIGHT,
  );
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={Math.ceil(height)}
        viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
        preserveAspectRatio="xMinYMid meet"
      >
        <Path d={preview.pathData} fill={getToneColor(colors, tone)} />
      </Svg>
    </View>
  );
});
