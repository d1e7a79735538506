import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { MemberProviders } from '@/components/session/MemberProviders';
import { SessionContext } from '@/contexts/SessionContext';
import { createQueryClient } from '@/queries/queryClient';
import type { SessionState } from '@/store/sessionStore';
import { accountScreens } from './groups/account';
import { authScreens } from './groups/auth';
import { browseScreens } from './groups/browse';
import { catalogScreens } from './groups/catalog';
import { commerceScreens } from './groups/commerce';
import { editorScreens } from './groups/editor';
import { outputScreens } from './groups/output';
import { printScreens } from './groups/print';
import { MemberTabs } from './MemberTabs';
import { ScreenStack } from './ScreenStack';

const memberScreens = {
  Tabs: { component: MemberTabs },
  ...accountScreens,
  ...browseScreens,
  ...catalogScreens,
  ...commerceScreens,
  ...editorScreens,
  ...outputScreens,
  ...printScreens,
};

/** Shows the member's screens during a session, and the sign-in screens otherwise. */
export function SessionGate({ store }: { store: StoreApi<SessionState> }) {
  const session = useStore(store);
  const [anonymousQueryClient] = useState(createQueryClient);
  return (
    <SessionContext value={session}>
      {session.user ? (
        <MemberProviders key={session.user.id}>
          <ScreenStack screens={memberScreens} />
        </MemberProviders>
      ) : (
        <QueryClientProvider client={anonymousQueryClient}>
          <ScreenStack screens={authScreens} />
        </QueryClientProvider>
      )}
    </SessionContext>
  );
}
