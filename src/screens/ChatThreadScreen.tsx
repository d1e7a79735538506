import { ConversationView } from '@/components/chat/ConversationView';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/navigation/routes';

/** One member's thread, for staff. */
export function ChatThreadScreen({ route }: ScreenProps<'ChatThread'>) {
  const { userId, displayName } = route.params;
  return (
    <Screen title={displayName}>
      <ConversationView conversation={{ userId, role: 'staff' }} />
    </Screen>
  );
}
