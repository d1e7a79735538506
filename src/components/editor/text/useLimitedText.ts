import { MAX_TEXT_LENGTH } from '@surimono/document';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/i18n/useLocale';

function countExcessCharacters(text: string): number {
  return Math.max(0, Array.from(text).length - MAX_TEXT_LENGTH);
}

/** Returns `TextField` properties that keep overlong text in the field, with an error, unapplied. */
export function useLimitedText(appliedText: string, applyText: (text: string) => void) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const [overlongText, setOverlongText] = useState<string | null>(null);
  return {
    value: overlongText ?? appliedText,
    error:
      overlongText === null
        ? undefined
        : t('text.input.tooLong', {
            maximum: formatNumber(MAX_TEXT_LENGTH),
            excess: formatNumber(countExcessCharacters(overlongText)),
          }),
    onChangeText(text: string) {
      const isOverlong = countExcessCharacters(text) > 0;
      setOverlongText(isOverlong ? text : null);
      if (!isOverlong) {
        applyText(text);
      }
    },
  };
}
