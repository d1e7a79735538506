import { Group, Stack } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import classes from './common.module.css';
import { ErrorNotice } from './ErrorNotice';

interface DrawerLayoutProps {
  actions?: ReactNode;
  /** The failure of an action, shown beside the actions. */
  error?: unknown;
}

/** Scrolling content above a fixed row of actions. */
export function DrawerLayout({ actions, error, children }: PropsWithChildren<DrawerLayoutProps>) {
  return (
    <>
      <div style={{ flex: 1, overflowY: 'auto' }}>
        <Stack p="lg" gap="lg">
          {children}
        </Stack>
      </div>
      {actions && (
        <Stack className={classes.drawerFooter} gap="sm">
          <ErrorNotice error={error} />
          <Group justify="end" gap="xs">
            {actions}
          </Group>
        </Stack>
      )}
    </>
  );
}
