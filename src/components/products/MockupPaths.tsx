import { toSvgAttributes, type MockupPath } from '@surimono/mockups';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface MockupPathsProps {
  paths: readonly MockupPath[];
  /** The side and the top left corner of the square that is shown. */
  sizeMm: number;
  leftMm?: number;
  topMm?: number;
}

/** Draws mock-up paths over the whole of its square parent. */
export const MockupPaths = memo(({ paths, sizeMm, leftMm = 0, topMm = 0 }: MockupPathsProps) => (
  <Svg
    width="100%"
    height="100%"
    viewBox={`${leftMm} ${topMm} ${sizeMm} ${sizeMm}`}
    style={StyleSheet.absoluteFill}
  >
    {paths.map((path, index) => (
      <Path key={index} {...toSvgAttributes(path)} />
    ))}
  </Svg>
));
