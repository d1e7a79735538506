import { Group, Text } from '@mantine/core';
import type { ChatThread } from '@surimono/contracts/chat';
import { NavLink, useLocation } from 'react-router';
import { useLocale } from '../../hooks/useLocale';
import { InitialAvatar } from '../common/InitialAvatar';
import { StatusPill } from '../common/StatusPill';
import classes from './chat.module.css';

export function ThreadLink({ thread }: { thread: ChatThread }) {
  const { t, formatDateTime } = useLocale();
  const { search } = useLocation();
  const { userId, displayName, lastMessage, isUnanswered, unreadCount } = thread;
  return (
    <NavLink to={{ pathname: `/chat/${userId}`, search }} className={classes.thread}>
      <InitialAvatar name={displayName} />
      <div style={{ flex: 1, minWidth: 0 }}>
        <Group justify="space-between" gap={4} wrap="nowrap">
          <Text size="sm" fw={700} truncate>
            {displayName}
          </Text>
          {isUnanswered && <StatusPill label={t('chat.unanswered')} tone="accent" />}
        </Group>
        <Text size="sm" c={unreadCount > 0 ? undefined : 'dimmed'} truncate>
          {lastMessage.body || t('chat.image')}
        </Text>
        <Text size="xs" c="dimmed">
          {formatDateTime(lastMessage.sentAt)}
        </Text>
      </div>
    </NavLink>
  );
}
