import type { ColorFamily } from '@surimono/contracts/assets';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { createThemedStyles, radii } from '@/theme';

interface ColorFamilyChipProps {
  color: ColorFamily;
  selected: boolean;
  onChange(color: ColorFamily | undefined): void;
}

const SWATCH_COLORS: Record<ColorFamily, string> = {
  red: '#DC3545',
  orange: '#F58A2E',
  yellow: '#F6CF3F',
  green: '#3FA55B',
  blue: '#2F7FE0',
  purple: '#8B54D0',
  pink: '#F490BC',
  brown: '#8A5A38',
  white: '#FFFFFF',
  gray: '#97979D',
  black: '#111113',
};

export function ColorFamilyChip({ color, selected, onChange }: ColorFamilyChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Chip
      label={t(`catalog.filters.colors.${color}`)}
      leading={<View style={[styles.swatch, { backgroundColor: SWATCH_COLORS[color] }]} />}
      selected={selected}
      onPress={() => onChange(selected ? undefined : color)}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  swatch: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: `${colors.textPrimary}33`,
  },
}));
