import { useTranslation } from 'react-i18next';
import type { Language } from '@surimono/contracts/fields';

function createLocale(language: Language, tag: string) {
  const formatInstant = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (value: string | Date) =>
      (format ??= new Intl.DateTimeFormat(tag, options)).format(new Date(value));
  };
  const formatNumber = (value: number) => value.toLocaleString(tag);
  const selectText = (english: string, japanese: string | null | undefined) =>
    (language === 'ja' ? japanese || english : english || japanese) ?? '';
  return {
    language,
    selectText,
    getName: (entity: { name: string; nameJa?: string | null }) =>
      selectText(entity.name, entity.nameJa),
    formatNumber,
    formatDate: formatInstant({ year: 'numeric', month: 'short', day: 'numeric' }),
    formatTime: formatInstant({ hour: '2-digit', minute: '2-digit' }),
    formatDateTime: formatInstant({
      month: 'short',
      day: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
    }),
  };
}

const locales = { en: createLocale('en', 'en-GB'), ja: createLocale('ja', 'ja-JP') };

/** Returns the current language with its formatters. */
export function useLocale() {
  const { i18n } = useTranslation();
  return i18n.language === 'ja' ? locales.ja : locales.en;
}
