import { Button, SimpleGrid, Stack, TextInput } from '@mantine/core';
import type { EffectPreset } from '@surimono/contracts/effectPresets';
import {
  type StaffEffectPreset,
  staffEffectPresetSchema,
} from '@surimono/contracts/staff/effectPresets';
import { Copy } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveEffectPreset } from '../../queries/effects';
import { PublicationControl } from '../catalog/PublicationControl';
import { FormDrawer } from '../common/FormDrawer';
import { EffectSample } from './EffectSample';
import { ImageEffectFields } from './ImageEffectFields';
import { TextEffectFields } from './TextEffectFields';

interface EffectDrawerProps {
  initialValues: StaffEffectPreset;
  isNew: boolean;
  onDuplicate(preset: EffectPreset): void;
  onClose(): void;
}

export function EffectDrawer({ initialValues, isNew, onDuplicate, onClose }: EffectDrawerProps) {
  const { t } = useLocale();
  const form = useSchemaForm(staffEffectPresetSchema, initialValues);
  const savePreset = useSaveEffectPreset();
  const { preset } = form.values;
  return (
    <FormDrawer
      title={t(isNew ? 'effects.add' : 'effects.edit')}
      widthPx={880}
      form={form}
      mutation={savePreset}
      secondaryAction={
        !isNew && (
          <Button
            variant="default"
            mr="auto"
            leftSection={<Copy size={16} />}
            onClick={() => onDuplicate(preset)}
          >
            {t('common.duplicate')}
          </Button>
        )
      }
      onClose={onClose}
    >
      <SimpleGrid cols={2} spacing="xl" style={{ alignItems: 'start' }}>
        <Stack pos="sticky" top={20}>
          <EffectSample effect={preset} label={t('effects.sample')} />
          <TextInput label={t('catalog.name')} {...form.getInputProps('preset.name')} />
          <TextInput label={t('catalog.nameJa')} {...form.getInputProps('preset.nameJa')} />
          <PublicationControl form={form} isNew={isNew} />
        </Stack>
        <Stack gap="lg">
          {preset.kind === 'text' ? (
            <TextEffectFields
              parameters={preset.parameters}
              onChange={parameters => form.setValues({ preset: { ...preset, parameters } })}
            />
          ) : (
            <ImageEffectFields
              parameters={preset.parameters}
              onChange={parameters => form.setValues({ preset: { ...preset, parameters } })}
            />
          )}
        </Stack>
      </SimpleGrid>
    </FormDrawer>
  );
}
