import { Button, CloseButton, Group } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { type EffectPart, EffectPartFields } from './EffectPartFields';

interface EffectPartListProps<Part> {
  title: string;
  parts: (Part | null)[];
  maxCount?: number;
  maxLength: number;
  newPart: NoInfer<Part>;
  onChange(parts: Part[]): void;
}

export function EffectPartList<Part extends EffectPart>(props: EffectPartListProps<Part>) {
  const { title, maxCount = 1, maxLength, newPart, onChange } = props;
  const { t } = useLocale();
  const parts = props.parts.filter(part => part !== null);
  return (
    <Section title={title}>
      {parts.map((part, index) => (
        <Panel key={index} p="sm">
          <Group align="start" gap={4} wrap="nowrap">
            <EffectPartFields
              part={part}
              maxLength={maxLength}
              onChange={changedPart => onChange(parts.with(index, changedPart))}
            />
            <CloseButton
              aria-label={t('common.remove', { name: title })}
              onClick={() => onChange(parts.toSpliced(index, 1))}
            />
          </Group>
        </Panel>
      ))}
      {parts.length < maxCount && (
        <Button
          variant="default"
          size="xs"
          mr="auto"
          leftSection={<Plus size={14} />}
          onClick={() => onChange([...parts, newPart])}
        >
          {t('common.add')}
        </Button>
      )}
    </Section>
  );
}
