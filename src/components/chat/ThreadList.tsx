import { useIsFocused } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from '@/components/common/Divider';
import { EmptyView } from '@/components/common/EmptyView';
import { OfflineView } from '@/components/common/OfflineView';
import { QueryView } from '@/components/common/QueryView';
import { Skeleton } from '@/components/common/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChatThreadsQuery } from '@/queries/chat';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';
import { ThreadRow } from './ThreadRow';

const SKELETON_ROW_COUNT = 5;

/** Every member's thread, for staff. */
export function ThreadList() {
  const { t } = useTranslation();
  const threadsQuery = useChatThreadsQuery(useIsFocused());
  if (!useIsOnline()) {
    return <OfflineView />;
  }
  const skeleton = (
    <View style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={56} />
      ))}
    </View>
  );
  return (
    <QueryView query={threadsQuery} skeleton={skeleton}>
      {threads => (
        <FlatList
          data={threads}
          renderItem={({ item }) => <ThreadRow thread={item} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyView
              icon={Inbox}
              title={t('chat.threads.emptyTitle')}
              message={t('chat.threads.emptyMessage')}
            />
          }
          onEndReached={threadsQuery.loadNextPage}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.lg },
  content: { flexGrow: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
