import { Box, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

/** Lists labeled values, leaving out those that are absent. */
export function DetailList({ rows }: { rows: [label: string, value: ReactNode][] }) {
  return (
    <Stack component="dl" gap={6} m={0}>
      {rows
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Group key={label} justify="space-between" align="baseline" wrap="nowrap">
            <Box component="dt" c="dimmed" flex="none">
              {label}
            </Box>
            <Box component="dd" m={0} miw={0} ta="right">
              {value}
            </Box>
          </Group>
        ))}
    </Stack>
  );
}
