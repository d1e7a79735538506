import { SearchX } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState } from './EmptyState';

export function NoResults() {
  const { t } = useLocale();
  return (
    <EmptyState icon={SearchX} title={t('common.noResults')} message={t('common.noResultsHint')} />
  );
}
