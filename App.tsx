import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/common/ToastHost';
import { CrashView } from '@/components/session/CrashView';
import { PlatformContext } from '@/contexts/PlatformContext';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { Startup } from '@/navigation/Startup';
import type { PlatformServices } from '@/platform/PlatformServices';
import { createPreferencesStore } from '@/store/preferencesStore';

export default function App({ services }: { services: PlatformServices }) {
  const [preferencesStore] = useState(() => createPreferencesStore(services.keyValueStorage));
  return (
    <PlatformContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PreferencesProvider store={preferencesStore}>
            <ErrorBoundary FallbackComponent={CrashView}>
              <ToastHost>
                <Startup loadPreferences={preferencesStore.persist.rehydrate} />
              </ToastHost>
            </ErrorBoundary>
          </PreferencesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
