import { Stack, Text, UnstyledButton } from '@mantine/core';
import type { PublicationFields } from '@surimono/contracts/staff/publication';
import type { ReactNode } from 'react';
import classes from './catalog.module.css';
import { PublicationPill } from './PublicationPill';

interface CatalogCardProps {
  picture: ReactNode;
  title: string;
  subtitle?: ReactNode;
  publication?: PublicationFields;
  onOpen(): void;
}

export function CatalogCard({ picture, title, subtitle, publication, onOpen }: CatalogCardProps) {
  return (
    <UnstyledButton className={classes.card} onClick={onOpen}>
      {picture}
      <Stack gap={4} p={6} pt={8} w="100%" align="start">
        <Text size="sm" fw={600} maw="100%" truncate>
          {title}
        </Text>
        {subtitle && (
          <Text component="div" size="xs" c="dimmed" maw="100%" mb={2} truncate>
            {subtitle}
          </Text>
        )}
        {publication && <PublicationPill {...publication} />}
      </Stack>
    </UnstyledButton>
  );
}
