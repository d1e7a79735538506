import { Button, Group, NativeSelect } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Design } from '@surimono/contracts/designs';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { CardGrid } from '../components/catalog/CardGrid';
import { CatalogCard } from '../components/catalog/CatalogCard';
import { Page } from '../components/common/Page';
import { PagedView } from '../components/common/PagedView';
import { SearchField } from '../components/common/SearchField';
import { DesignPickerDrawer } from '../components/templates/DesignPickerDrawer';
import { TemplateDrawer, type TemplateEdit } from '../components/templates/TemplateDrawer';
import { TemplatePicture } from '../components/templates/TemplatePicture';
import { useListParameters } from '../hooks/useListParameters';
import { useLocale } from '../hooks/useLocale';
import { useFormatsQuery, useTemplatesQuery } from '../queries/templates';

export function TemplatesPage() {
  const { t, getName, selectText } = useLocale();
  const { parameters, q, page, updateParameters } = useListParameters();
  const query = useTemplatesQuery({ q, page, formatId: parameters.formatId });
  const { data: formats = [] } = useFormatsQuery();
  const formatOptions = formats.map(format => ({ value: format.id, label: getName(format) }));
  const [isPicking, designPicker] = useDisclosure();
  const [edit, setEdit] = useState<TemplateEdit>();

  function startFromDesign({ id, title, variantId, thumbnailPath }: Design) {
    designPicker.close();
    setEdit({
      source: { designId: id },
      template: {
        title,
        titleJa: title,
        tags: [],
        state: 'published',
        variantId,
        previewPath: thumbnailPath,
      },
    });
  }

  return (
    <Page
      title={t('common.navigation.templates')}
      description={t('catalog.templates.description')}
      actions={
        <Button leftSection={<Plus size={16} />} onClick={designPicker.open}>
          {t('catalog.templates.add')}
        </Button>
      }
    >
      <Group gap="xs">
        <SearchField
          label={t('catalog.search')}
          value={q}
          onSearch={text => updateParameters({ q: text })}
        />
        <NativeSelect
          aria-label={t('catalog.templates.format')}
          radius={999}
          data={[{ value: '', label: t('catalog.templates.allFormats') }, ...formatOptions]}
          value={parameters.formatId ?? ''}
          onChange={event => updateParameters({ formatId: event.currentTarget.value })}
        />
      </Group>
      <PagedView query={query} skeleton="cards">
        {templates => (
          <CardGrid>
            {templates.map(template => (
              <CatalogCard
                key={template.id}
                picture={<TemplatePicture {...template} />}
                title={selectText(template.title, template.titleJa)}
                subtitle={
                  template.previewPath
                    ? formatOptions.find(({ value }) => value === template.formatId)?.label
                    : t('catalog.templates.rendering')
                }
                publication={template}
                onOpen={() => setEdit({ source: { templateId: template.id }, template })}
              />
            ))}
          </CardGrid>
        )}
      </PagedView>
      {isPicking && <DesignPickerDrawer onPick={startFromDesign} onClose={designPicker.close} />}
      {edit && <TemplateDrawer {...edit} onClose={() => setEdit(undefined)} />}
    </Page>
  );
}
