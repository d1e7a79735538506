import { focusManager, onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { LaunchView } from '@/components/session/LaunchView';
import { usePlatform } from '@/contexts/PlatformContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { loadSessionStore } from '@/store/sessionStore';
import { SessionGate } from './SessionGate';

/** Restores the preferences and the session, and connects React Query to the device's state. */
export function Startup({ loadPreferences }: { loadPreferences(): Promise<void> | void }) {
  const platform = usePlatform();

  useEffect(() => {
    onlineManager.setEventListener(platform.subscribeToConnectivity);
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [platform]);

  const sessionStore = useAsyncValue(
    useCallback(async () => {
      const [store] = await Promise.all([loadSessionStore(platform), loadPreferences()]);
      return store;
    }, [platform, loadPreferences]),
  );

  return sessionStore ? <SessionGate store={sessionStore} /> : <LaunchView />;
}
