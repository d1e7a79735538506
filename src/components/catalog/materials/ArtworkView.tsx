import type { Artwork } from '@surimono/document';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Draws artwork as large as fits its parent. */
export const ArtworkView = memo(({ artwork }: { artwork: Artwork }) => {
  const { width, height, palette, paths } = artwork;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      {paths.map(({ data, paletteIndex, opacity, evenOdd, stroke }, index) => (
        <Path
          key={index}
          d={data}
          opacity={opacity}
          fill={stroke ? 'none' : palette[paletteIndex]}
          fillRule={evenOdd ? 'evenodd' : 'nonzero'}
          stroke={stroke && palette[paletteIndex]}
          strokeWidth={stroke?.width}
          strokeLinecap={stroke?.cap}
          strokeLinejoin={stroke?.join}
        />
      ))}
    </Svg>
  );
});
