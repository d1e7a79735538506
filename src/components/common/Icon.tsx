import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { getToneColor, useTheme, type Tone } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

export function Icon({ icon: Glyph, tone = 'primary', size = 20, filled }: IconProps) {
  const color = getToneColor(useTheme().colors, tone);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} fill={filled ? color : 'none'} />
    </View>
  );
}
