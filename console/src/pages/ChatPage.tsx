import { Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { Inbox, MessageCircle } from 'lucide-react';
import { useParams } from 'react-router';
import classes from '../components/chat/chat.module.css';
import { MemberThread } from '../components/chat/MemberThread';
import { ThreadLink } from '../components/chat/ThreadLink';
import { EmptyState } from '../components/common/EmptyState';
import { PagedView } from '../components/common/PagedView';
import { useListParameters } from '../hooks/useListParameters';
import { useLocale } from '../hooks/useLocale';
import { useThreadsQuery } from '../queries/chat';

export function ChatPage() {
  const { t } = useLocale();
  const { userId } = useParams();
  const query = useThreadsQuery(useListParameters().page);
  const openThread = query.data?.items.find(thread => thread.userId === userId);
  useDocumentTitle(`${t('common.navigation.chat')} · Surimono`);
  return (
    <div className={classes.page}>
      <div className={classes.inbox}>
        <Title px="sm" mb="sm">
          {t('common.navigation.chat')}
        </Title>
        <PagedView
          query={query}
          emptyState={
            <EmptyState icon={Inbox} title={t('chat.empty')} message={t('chat.emptyHint')} />
          }
        >
          {threads => threads.map(thread => <ThreadLink key={thread.userId} thread={thread} />)}
        </PagedView>
      </div>
      {userId ? (
        <MemberThread key={userId} userId={userId} isUnanswered={openThread?.isUnanswered} />
      ) : (
        <EmptyState icon={MessageCircle} title={t('chat.choose')} message={t('chat.chooseHint')} />
      )}
    </div>
  );
}
