import type { Rect, SizePx } from '@surimono/document';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Dims an image outside `crop`, and outlines the crop with a rule-of-thirds grid. */
export function CropWindowFrame({ crop, width, height }: SizePx & { crop: Rect }) {
  const x = crop.x * width;
  const y = crop.y * height;
  const w = crop.w * width;
  const h = crop.h * height;
  const outline = `M${x} ${y}h${w}v${h}h${-w}z`;
  const grid = [1, 2]
    .map(third => `M${x + (w * third) / 3} ${y}v${h}M${x} ${y + (h * third) / 3}h${w}`)
    .join('');
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={`M0 0H${width}V${height}H0z${outline}`}
        fillRule="evenodd"
        fill="#000000"
        opacity={0.6}
      />
      <Path d={grid} stroke="#FFFFFF" strokeWidth={0.5} opacity={0.7} fill="none" />
      <Path d={outline} stroke="#FFFFFF" strokeWidth={2} fill="none" />
    </Svg>
  );
}
