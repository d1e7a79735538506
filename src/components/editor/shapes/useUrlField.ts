import { MAX_QR_URL_LENGTH } from '@surimono/document';
import { useTranslation } from 'react-i18next';

/** Returns the properties of the field that takes a QR code's address. */
export function useUrlField() {
  const { t } = useTranslation();
  return {
    label: t('editor.qrCode.url'),
    hint: t('editor.qrCode.urlHint'),
    invalidMessage: t('editor.qrCode.invalidUrl', { maximum: MAX_QR_URL_LENGTH }),
    placeholder: 'https://',
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
  } as const;
}
