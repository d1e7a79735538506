import type { Language } from '@surimono/contracts/fields';
import { createInstance } from 'i18next';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language) {
  const instance = createInstance({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React escapes text.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
