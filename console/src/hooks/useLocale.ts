import { formatDeliveryDate } from '@surimono/contracts/deliverySchedule';
import type { Language } from '@surimono/contracts/fields';
import { useTranslation } from 'react-i18next';

const DATE_TIME_OPTIONS = {
  timeZone: 'Asia/Tokyo',
  dateStyle: 'medium',
  timeStyle: 'short',
} as const;
const DATE_TIME_FORMATS = {
  en: new Intl.DateTimeFormat('en-GB', DATE_TIME_OPTIONS),
  ja: new Intl.DateTimeFormat('ja-JP', DATE_TIME_OPTIONS),
};

/** Strings and formats in the console's language. Times are the shop's, wherever the browser is. */
export function useLocale() {
  const { t, i18n } = useTranslation();
  const language: Language = i18n.language === 'ja' ? 'ja' : 'en';
  const selectText = (english: string, japanese: string) =>
    language === 'ja' ? japanese : english;
  return {
    t,
    language,
    selectText,
    getName: ({ name, nameJa }: { name: string; nameJa: string }) => selectText(name, nameJa),
    formatDate: (date: string) => formatDeliveryDate(date, language),
    formatDateTime: (timestamp: string) => DATE_TIME_FORMATS[language].format(new Date(timestamp)),
  };
}
