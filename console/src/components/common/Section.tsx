import { Stack } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import classes from './common.module.css';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack component="section" aria-label={title} gap="sm" miw={0}>
      <h3 className={classes.sectionHeading}>{title}</h3>
      {children}
    </Stack>
  );
}
