import { ActionIcon, Group, Table } from '@mantine/core';
import type { SynonymGroup } from '@surimono/contracts/staff/synonyms';
import { Pencil, Trash2 } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { ClickableRow } from '../common/ClickableRow';
import { Panel } from '../common/Panel';
import { StatusPill } from '../common/StatusPill';

interface SynonymTableProps {
  groups: SynonymGroup[];
  onEdit(group: SynonymGroup): void;
  onDelete(group: SynonymGroup): void;
}

export function SynonymTable({ groups, onEdit, onDelete }: SynonymTableProps) {
  const { t } = useLocale();
  return (
    <Panel>
      <Table highlightOnHover>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="55%">{t('catalog.synonyms.terms')}</Table.Th>
            <Table.Th colSpan={2}>{t('catalog.synonyms.narrowerTerms')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {groups.map(group => (
            <ClickableRow key={group.key} onOpen={() => onEdit(group)}>
              <Table.Td>
                <Group gap={6}>
                  {group.terms.map((term, index) => (
                    <StatusPill key={index} label={term} tone={index === 0 ? 'accent' : 'muted'} />
                  ))}
                </Group>
              </Table.Td>
              <Table.Td c="dimmed" fz={13}>
                {group.narrowerTerms.join(', ')}
              </Table.Td>
              <Table.Td>
                <Group gap={6} justify="end" wrap="nowrap">
                  <ActionIcon
                    aria-label={t('common.edit', { name: group.terms[0] })}
                    onClick={() => onEdit(group)}
                  >
                    <Pencil size={15} />
                  </ActionIcon>
                  <ActionIcon
                    aria-label={t('common.remove', { name: group.terms[0] })}
                    onClick={() => onDelete(group)}
                  >
                    <Trash2 size={15} />
                  </ActionIcon>
                </Group>
              </Table.Td>
            </ClickableRow>
          ))}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}
