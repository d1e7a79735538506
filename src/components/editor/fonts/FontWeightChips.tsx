import type { FontFace } from '@surimono/fonts';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';

interface FontWeightChipsProps {
  faces: readonly FontFace[];
  selectedFontId: string;
  onSelect(face: FontFace): void;
}

export function FontWeightChips({ faces, selectedFontId, onSelect }: FontWeightChipsProps) {
  const { t } = useTranslation();
  const weightNames: Record<number, string> = t('text.fonts.weights', { returnObjects: true });
  return (
    <ChipRow>
      {faces.map(face => {
        const weight = weightNames[face.weight] ?? String(face.weight);
        return (
          <Chip
            key={face.id}
            label={face.italic ? t('text.fonts.italicWeight', { weight }) : weight}
            selected={face.id === selectedFontId}
            onPress={() => onSelect(face)}
          />
        );
      })}
    </ChipRow>
  );
}
