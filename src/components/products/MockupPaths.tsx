import { toSvgAttributes, type MockupPath } from '@surimono/mockups';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface MockupPathsProps {
  paths: readonly MockupPath[];
  sizeMm: number;
}

/** Draws mock-up paths over the whole of its square parent. */
export const MockupPaths = memo(({ paths, sizeMm }: MockupPathsProps) => (
  <Svg
    width="100%"
    height="100%"
    viewBox={`0 0 ${sizeMm} ${sizeMm}`}
    style={StyleSheet.absoluteFill}
  >
    {paths.map((path, index) => (
      <Path key={index} {...toSvgAttributes(path)} />
    ))}
  </Svg>
));
