import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { DesignRendererContext } from '@/contexts/DesignRendererContext';
import { usePlatform } from '@/contexts/PlatformContext';
import { useCurrentUser, useHttpClient } from '@/contexts/SessionContext';
import { WorkspaceContext } from '@/contexts/WorkspaceContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { loadQueryClient } from '@/queries/queryClient';
import { createDesignRenderer } from '@/rendering/createDesignRenderer';
import { openWorkspace } from '@/sync/workspace';
import { LaunchView } from './LaunchView';

/** Provides the signed-in member's workspace and caches, and runs their background sync. */
export function MemberProviders({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const http = useHttpClient();
  const userId = useCurrentUser().id;

  const services = useAsyncValue(
    useCallback(async () => {
      const { keyValueStorage, fileStorage } = platform;
      const renderer = createDesignRenderer(platform, (imageRef, rendition): Promise<Uint8Array> =>
        workspace.media.readBytes(imageRef, rendition),
      );
      const [workspace, queries] = await Promise.all([
        openWorkspace({
          userId,
          http,
          keyValueStorage,
          fileStorage,
          getTimeMs: Date.now,
          renderThumbnail: async document => (await renderer.renderThumbnail(document)).bytes,
        }),
        loadQueryClient(userId, fileStorage),
      ]);
      return { workspace, renderer, ...queries };
    }, [platform, http, userId]),
  );

  useEffect(() => {
    if (!services) {
      return;
    }
    const { workspace } = services;
    const startSync = () => workspace.setBackgroundSync(true);
    startSync();
    const stopPersistence = services.startPersistence();
    const unsubscribeFromConnectivity = onlineManager.subscribe(
      isOnline => isOnline && startSync(),
    );
    const appStateSubscription = AppState.addEventListener('change', startSync);
    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
      stopPersistence();
      workspace.setBackgroundSync(false);
      void workspace.flushWrites();
      services.renderer.releaseMemory();
    };
  }, [services]);

  if (!services) {
    return <LaunchView />;
  }
  return (
    <QueryClientProvider client={services.queryClient}>
      <WorkspaceContext value={services.workspace}>
        <DesignRendererContext value={services.renderer}>{children}</DesignRendererContext>
      </WorkspaceContext>
    </QueryClientProvider>
  );
}
