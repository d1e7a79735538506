import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { BrowserRouter } from 'react-router';
import { ErrorState } from './components/common/ErrorState';
import { ConsoleRoutes } from './ConsoleRoutes';
import { useLanguagePreference } from './hooks/useLanguagePreference';
import { useSessionToken } from './hooks/useSessionToken';
import { createI18n } from './i18n/createI18n';
import { SignInPage } from './pages/SignInPage';
import { createQueryClient } from './queries/queryClient';
import { resolveCssVariables, theme } from './theme/theme';

export function App() {
  const [language] = useLanguagePreference();
  const [token, setToken] = useSessionToken();
  const i18n = useMemo(() => createI18n(language), [language]);
  const queryClient = useMemo(() => createQueryClient(() => setToken(null)), [setToken]);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  useEffect(() => {
    if (!token) {
      queryClient.removeQueries();
    }
  }, [queryClient, token]);

  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary
            fallbackRender={({ error }) => (
              <ErrorState error={error} onRetry={() => window.location.reload()} />
            )}
          >
            <BrowserRouter basename={import.meta.env.BASE_URL} useTransitions={false}>
              {token ? <ConsoleRoutes /> : <SignInPage />}
            </BrowserRouter>
          </ErrorBoundary>
          <Notifications position="top-center" />
        </QueryClientProvider>
      </I18nextProvider>
    </MantineProvider>
  );
}
