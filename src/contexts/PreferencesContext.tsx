import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { createI18n, selectLanguage } from '@/i18n/createI18n';
import type { Preferences } from '@/store/preferencesStore';
import { ThemeContext, themes } from '@/theme';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

const [PreferencesContext, usePreferencesStore] =
  createRequiredContext<StoreApi<Preferences>>('PreferencesContext');

export function usePreferences() {
  const store = usePreferencesStore();
  return {
    ...useStore(store),
    updatePreferences: (changes: Partial<Preferences>) => store.setState(changes),
  };
}

/** Applies the theme and language: the member's choice, or else the device's. */
export function PreferencesProvider({
  store,
  children,
}: PropsWithChildren<{ store: StoreApi<Preferences> }>) {
  const preferences = useStore(store);
  const { getLanguageTags, setSystemAppearance } = usePlatform();
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme =
    themes[preferences.appearance === 'system' ? systemAppearance : preferences.appearance];
  const language =
    preferences.language === 'system' ? selectLanguage(getLanguageTags()) : preferences.language;
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);
  useEffect(() => {
    setSystemAppearance(preferences.appearance);
  }, [setSystemAppearance, preferences.appearance]);

  return (
    <PreferencesContext value={store}>
      <I18nextProvider i18n={i18n}>
        <ThemeContext value={theme}>
          <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
          {children}
        </ThemeContext>
      </I18nextProvider>
    </PreferencesContext>
  );
}
