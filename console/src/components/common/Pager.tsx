import { ActionIcon, Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';

interface PagerProps {
  page: number;
  nextPage: number | null;
  onChange(page: number): void;
}

export function Pager({ page, nextPage, onChange }: PagerProps) {
  const { t } = useLocale();
  if (page === 1 && nextPage === null) {
    return null;
  }
  return (
    <Group justify="center" py="xs">
      <ActionIcon
        aria-label={t('common.previousPage')}
        disabled={page === 1}
        onClick={() => onChange(page - 1)}
      >
        <ChevronLeft size={16} />
      </ActionIcon>
      <Text size="sm" c="dimmed">
        {t('common.page', { page })}
      </Text>
      <ActionIcon
        aria-label={t('common.nextPage')}
        disabled={nextPage === null}
        onClick={() => onChange(page + 1)}
      >
        <ChevronRight size={16} />
      </ActionIcon>
    </Group>
  );
}
