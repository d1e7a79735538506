import { Button, Group, Stack, Text, Title } from '@mantine/core';
import type { MemberSummary } from '@surimono/contracts/staff/orders';
import { Check, MessageCircle } from 'lucide-react';
import { useEffect } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useToasts } from '../../hooks/useToasts';
import { useMarkThread, useMessagesQuery } from '../../queries/chat';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import classes from './chat.module.css';
import { MessageBubble } from './MessageBubble';
import { ReplyForm } from './ReplyForm';

export function Conversation({
  member,
  isUnanswered,
}: {
  member: MemberSummary;
  isUnanswered?: boolean;
}) {
  const { t } = useLocale();
  const { showError } = useToasts();
  const query = useMessagesQuery(member.id);
  const { mutate: markRead } = useMarkThread(member.id, 'read');
  const resolveThread = useMarkThread(member.id, 'resolve');
  const lastSentAt = query.data?.at(-1)?.sentAt;

  useEffect(() => {
    if (lastSentAt) {
      markRead(lastSentAt);
    }
  }, [lastSentAt, markRead]);

  return (
    <section className={classes.conversation} aria-label={member.displayName}>
      <Group component="header" justify="space-between" wrap="nowrap" px="lg" py="md">
        <div style={{ minWidth: 0 }}>
          <Title order={2} lineClamp={1}>
            {member.displayName}
          </Title>
          <Text size="xs" c="dimmed" truncate>
            {member.email}
          </Text>
        </div>
        {isUnanswered && lastSentAt && (
          <Button
            variant="default"
            flex="none"
            leftSection={<Check size={16} />}
            loading={resolveThread.isPending}
            onClick={() => resolveThread.mutate(lastSentAt, { onError: showError })}
          >
            {t('chat.resolve')}
          </Button>
        )}
      </Group>
      <div className={classes.messages} role="log" aria-label={t('chat.messages')} tabIndex={0}>
        <QueryView query={query}>
          {messages =>
            messages.length === 0 ? (
              <EmptyState
                icon={MessageCircle}
                title={t('chat.noMessages')}
                message={t('chat.noMessagesHint')}
              />
            ) : (
              <Stack>
                {query.hasNextPage && (
                  <Button
                    variant="default"
                    mx="auto"
                    loading={query.isFetchingNextPage}
                    onClick={() => query.fetchNextPage()}
                  >
                    {t('chat.loadEarlier')}
                  </Button>
                )}
                {messages.map(message => (
                  <MessageBubble key={message.id} message={message} />
                ))}
              </Stack>
            )
          }
        </QueryView>
      </div>
      <ReplyForm userId={member.id} />
    </section>
  );
}
