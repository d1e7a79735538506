import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { PropsWithChildren, ReactNode } from 'react';

interface PageProps {
  title: string;
  description: string;
  actions?: ReactNode;
}

export function Page({ title, description, actions, children }: PropsWithChildren<PageProps>) {
  useDocumentTitle(`${title} · Surimono`);
  return (
    <Stack gap="lg" px={{ base: 'md', md: 'xl' }} py={28} maw={1480} mx="auto">
      <Group justify="space-between">
        <div>
          <Title>{title}</Title>
          <Text size="sm" c="dimmed">
            {description}
          </Text>
        </div>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}
