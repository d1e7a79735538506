import { Group } from '@mantine/core';
import { CircleAlert, Info, TriangleAlert } from 'lucide-react';
import type { PropsWithChildren } from 'react';
import { getToneStyle } from '../../theme/theme';

const ICONS = { info: Info, warning: TriangleAlert, danger: CircleAlert };

export function Notice({ tone, children }: PropsWithChildren<{ tone: keyof typeof ICONS }>) {
  const Icon = ICONS[tone];
  return (
    <Group
      role={tone === 'danger' ? 'alert' : 'status'}
      align="start"
      wrap="nowrap"
      gap="xs"
      px="sm"
      py="xs"
      bdrs="md"
      fz={13}
      style={getToneStyle(tone)}
    >
      <Icon size={16} style={{ marginTop: 2 }} />
      <div>{children}</div>
    </Group>
  );
}
