import { ColorSwatch, Group } from '@mantine/core';
import { useLocale } from '../../hooks/useLocale';

export function PaletteSwatches({
  palette,
  maxCount = palette.length,
}: {
  palette: string[];
  maxCount?: number;
}) {
  const { t } = useLocale();
  return (
    <Group
      role="img"
      aria-label={t('catalog.assets.colorCount', { count: palette.length })}
      gap={3}
      mih={18}
    >
      {palette.slice(0, maxCount).map((color, index) => (
        <ColorSwatch
          key={index}
          color={color}
          size={15}
          style={{ outline: '1px solid var(--mantine-color-default-border)' }}
        />
      ))}
      {palette.length > maxCount && `+${palette.length - maxCount}`}
    </Group>
  );
}
