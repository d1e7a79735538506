import { Button } from '@mantine/core';
import {
  type Effect,
  effectSchema,
  type StaffEffectPreset,
} from '@surimono/contracts/staff/effectPresets';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { CardGrid } from '../components/catalog/CardGrid';
import { CatalogCard } from '../components/catalog/CatalogCard';
import { FilterChips } from '../components/common/FilterChips';
import { NoResults } from '../components/common/NoResults';
import { Page } from '../components/common/Page';
import { QueryView } from '../components/common/QueryView';
import { EffectDrawer } from '../components/effects/EffectDrawer';
import { EffectSample } from '../components/effects/EffectSample';
import { useListParameters } from '../hooks/useListParameters';
import { useLocale } from '../hooks/useLocale';
import { useEffectPresetsQuery } from '../queries/effects';

const KINDS = ['text', 'image'] as const;

export function EffectsPage() {
  const { t, getName } = useLocale();
  const { parameters, updateParameters } = useListParameters();
  const kind = parameters.kind === 'image' ? 'image' : 'text';
  const query = useEffectPresetsQuery();
  const items = query.data?.filter(({ preset }) => preset.kind === kind) ?? [];
  const [edit, setEdit] = useState<{ initialValues: StaffEffectPreset; isNew: boolean }>();

  function startNewPreset(effect: Effect) {
    setEdit({
      isNew: true,
      initialValues: {
        state: 'published',
        preset: { ...effect, key: createUuid(), name: '', nameJa: '' },
      },
    });
  }

  return (
    <Page
      title={t('common.navigation.effects')}
      description={t('effects.description')}
      actions={
        <Button
          leftSection={<Plus size={16} />}
          onClick={() => startNewPreset(effectSchema.parse({ kind, parameters: {} }))}
        >
          {t('effects.add')}
        </Button>
      }
    >
      <FilterChips
        label={t('catalog.kind')}
        options={KINDS.map(value => ({ value, label: t(`effects.kinds.${value}`) }))}
        value={kind}
        onChange={value => updateParameters({ kind: value })}
      />
      <QueryView query={query} skeleton="cards">
        {() =>
          items.length === 0 ? (
            <NoResults />
          ) : (
            <CardGrid>
              {items.map(item => (
                <CatalogCard
                  key={`${kind}/${item.preset.key}`}
                  picture={<EffectSample effect={item.preset} />}
                  title={getName(item.preset)}
                  publication={item}
                  onOpen={() => setEdit({ isNew: false, initialValues: item })}
                />
              ))}
            </CardGrid>
          )
        }
      </QueryView>
      {edit && (
        <EffectDrawer
          key={edit.initialValues.preset.key}
          {...edit}
          onDuplicate={startNewPreset}
          onClose={() => setEdit(undefined)}
        />
      )}
    </Page>
  );
}
