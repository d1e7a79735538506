import type { Orientation } from '@surimono/contracts/assets';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';

interface OrientationChipProps {
  orientation: Orientation;
  selected: boolean;
  onChange(orientation: Orientation | undefined): void;
}

const ICONS = { landscape: RectangleHorizontal, portrait: RectangleVertical, square: Square };

export function OrientationChip({ orientation, selected, onChange }: OrientationChipProps) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`catalog.filters.orientations.${orientation}`)}
      icon={ICONS[orientation]}
      selected={selected}
      onPress={() => onChange(selected ? undefined : orientation)}
    />
  );
}
