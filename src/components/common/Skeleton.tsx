import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radii, useTheme } from '@/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({ width, height, radius = radii.control, style }: SkeletonProps) {
  const { colors } = useTheme();
  const reducesMotion = useReducedMotion();
  return (
    <Animated.View
      aria-busy
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceControl },
        !reducesMotion && PULSE,
        style,
      ]}
    />
  );
}
