import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { getToneColor, useTheme, type Tone } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

function ThemedIcon({ icon: Glyph, tone = 'primary', size = 20, filled }: IconProps) {
  const color = getToneColor(useTheme().colors, tone);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} fill={filled ? color : 'none'} />
    </View>
  );
}

export const Icon = memo(ThemedIcon);
