import { SegmentedControl } from '@mantine/core';
import type { Language } from '@surimono/contracts/fields';
import { useLanguagePreference } from '../../hooks/useLanguagePreference';
import { useLocale } from '../../hooks/useLocale';

export function LanguageControl() {
  const { t } = useLocale();
  const [language, setLanguage] = useLanguagePreference();
  return (
    <SegmentedControl<Language>
      aria-label={t('account.language')}
      size="xs"
      data={[
        { value: 'en', label: 'English' },
        { value: 'ja', label: '日本語' },
      ]}
      value={language}
      onChange={setLanguage}
    />
  );
}
