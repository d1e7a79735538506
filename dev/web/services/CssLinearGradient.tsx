import { View } from 'react-native';
import type { LinearGradientProps } from '@/platform/PlatformServices';

const FILL_STYLE = { position: 'absolute', inset: 0, borderRadius: 'inherit' } as const;

export function CssLinearGradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  children,
}: LinearGradientProps) {
  const radians = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map(
    (color, index) => `${color} ${100 * (locations?.[index] ?? index / (colors.length - 1))}%`,
  );
  return (
    <View style={style}>
      <div
        style={{ ...FILL_STYLE, background: `linear-gradient(${radians}rad, ${stops.join()})` }}
      />
      {children}
    </View>
  );
}
