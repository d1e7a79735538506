import type { Language } from '@surimono/contracts/fields';
import { createInstance } from 'i18next';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the first supported language of `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): Language {
  const codes = languageTags.map(tag => tag.split('-')[0]);
  return codes.find(code => code === 'en' || code === 'ja') ?? 'en';
}

export function createI18n(language: Language) {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React Native text is never parsed as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
