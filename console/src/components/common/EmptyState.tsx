import { Stack, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { PropsWithChildren } from 'react';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function EmptyState({ icon, title, message, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <Stack align="center" justify="center" gap={4} px="lg" py={56} ta="center" flex={1}>
      <IconTile icon={icon} tone="muted" sizePx={56} />
      <Text fw={700} mt="xs">
        {title}
      </Text>
      <Text size="sm" c="dimmed" maw={420}>
        {message}
      </Text>
      {children}
    </Stack>
  );
}
