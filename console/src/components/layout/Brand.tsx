import { Group, Text, useComputedColorScheme } from '@mantine/core';
import { createLogoSvg, palettes } from '@surimono/brand';
import { useLocale } from '../../hooks/useLocale';
import classes from './layout.module.css';

/** The logo and name. It also sets the page's icon. */
export function Brand() {
  const { t } = useLocale();
  const colorScheme = useComputedColorScheme('light', { getInitialValueInEffect: false });
  const logoUrl = `data:image/svg+xml,${encodeURIComponent(createLogoSvg(palettes[colorScheme]))}`;
  return (
    <Group gap="xs" px={4} wrap="nowrap">
      <link rel="icon" href={logoUrl} />
      <img src={logoUrl} alt="" width={36} height={36} />
      <div className={classes.wideOnly}>
        <Text fw={800} fz={17} lh={1.2}>
          Surimono
        </Text>
        <Text size="xs" c="dimmed">
          {t('common.consoleName')}
        </Text>
      </div>
    </Group>
  );
}
