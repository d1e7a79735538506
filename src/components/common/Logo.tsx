import { createLogoSvg } from '@surimono/brand';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '@/theme';

export function Logo({ size = 32 }: { size?: number }) {
  return <SvgXml xml={createLogoSvg(useTheme().colors)} width={size} height={size} />;
}
