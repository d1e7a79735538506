import { useTranslation } from 'react-i18next';
import { ConversationView } from '@/components/chat/ConversationView';
import { ThreadList } from '@/components/chat/ThreadList';
import { Screen } from '@/components/common/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { TabProps } from '@/navigation/routes';

export function ChatScreen({ route, navigation }: TabProps<'Chat'>) {
  const { t } = useTranslation();
  const { id: userId, role } = useCurrentUser();
  const { orderId, orderNumber } = route.params ?? {};
  const removeOrder = () => navigation.setParams({ orderId: undefined, orderNumber: undefined });
  return (
    <Screen title={t('common.tabs.Chat')}>
      {role === 'staff' ? (
        <ThreadList />
      ) : (
        <ConversationView
          conversation={{ userId, role }}
          orderLink={
            orderId && orderNumber ? { orderId, orderNumber, onRemove: removeOrder } : undefined
          }
        />
      )}
    </Screen>
  );
}
