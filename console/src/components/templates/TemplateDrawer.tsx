import { Box, SimpleGrid, TextInput } from '@mantine/core';
import { type StaffTemplate, templateChangesSchema } from '@surimono/contracts/staff/templates';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { type TemplateSource, useSaveTemplate } from '../../queries/templates';
import { PublicationControl } from '../catalog/PublicationControl';
import { FormDrawer } from '../common/FormDrawer';
import { Notice } from '../common/Notice';
import { TermsInput } from '../common/TermsInput';
import { TemplatePicture } from './TemplatePicture';

export interface TemplateEdit {
  source: TemplateSource;
  template: Omit<StaffTemplate, 'id' | 'formatId'>;
}

export function TemplateDrawer({ source, template, onClose }: TemplateEdit & { onClose(): void }) {
  const { t } = useLocale();
  const form = useSchemaForm(templateChangesSchema, template);
  const saveTemplate = useSaveTemplate(source);
  const isNew = 'designId' in source;
  return (
    <FormDrawer
      title={t(isNew ? 'catalog.templates.add' : 'catalog.templates.edit')}
      form={form}
      mutation={saveTemplate}
      onClose={onClose}
    >
      <Box w={280} mx="auto">
        <TemplatePicture {...template} />
      </Box>
      <SimpleGrid cols={2}>
        <TextInput label={t('catalog.templates.title')} {...form.getInputProps('title')} />
        <TextInput label={t('catalog.templates.titleJa')} {...form.getInputProps('titleJa')} />
      </SimpleGrid>
      <TermsInput
        label={t('catalog.tags')}
        description={t('catalog.tagsHint')}
        {...form.getInputProps('tags')}
      />
      <PublicationControl form={form} isNew={isNew} />
      {isNew && <Notice tone="info">{t('catalog.templates.copyNotice')}</Notice>}
    </FormDrawer>
  );
}
