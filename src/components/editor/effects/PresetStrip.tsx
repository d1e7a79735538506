import type { EffectPreset } from '@surimono/contracts/effectPresets';
import { mapLayers } from '@surimono/document';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { useEditor } from '@/contexts/EditorContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/i18n/useLocale';
import { useEffectPresetsQuery } from '@/queries/effectPresets';
import { PanelStrip } from './PanelStrip';
import {
  applyPreset,
  createPreviewLayer,
  createSampleLayer,
  type EffectLayer,
} from './presetLayers';
import { PRESET_TILE_SIZE, PresetTile } from './PresetTile';
import { listTextParts } from './textParts';

const SKELETON_KEYS = [0, 1, 2, 3, 4];

function PresetStripView({ layer }: { layer: EffectLayer }) {
  const { t } = useTranslation();
  const { getName } = useLocale();
  const editor = useEditor();
  const isOnline = useIsOnline();
  const { data: presets, error, refetch } = useEffectPresetsQuery();
  const selectedKey = layer.type === 'text' ? layer.textEffect : layer.imageEffect;
  // Compared by value, so that choosing a preset does not render every preview again.
  const sampleJson = JSON.stringify(createSampleLayer(layer));
  const options = useMemo(() => {
    const sample: EffectLayer = JSON.parse(sampleJson);
    return [
      { preset: undefined, preview: sample },
      ...(presets ?? [])
        .filter(preset => preset.kind === sample.type)
        .map(preset => ({ preset, preview: createPreviewLayer(sample, preset) })),
    ];
  }, [presets, sampleJson]);

  function selectPreset(preset: EffectPreset | undefined) {
    const previousPreset = options.find(option => option.preset?.key === selectedKey)?.preset;
    editor.edit(document =>
      mapLayers(document, [layer.id], current =>
        current.type === 'text' || current.type === 'image'
          ? applyPreset(current, preset, previousPreset)
          : current,
      ),
    );
  }

  if (!presets && !isOnline) {
    return <Notice title={t('common.offlineTitle')} message={t('effects.presetsOffline')} />;
  }
  if (!presets && error) {
    return (
      <Notice
        tone="warning"
        message={t('effects.presetsFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <PanelStrip role="radiogroup" label={t('effects.presets')}>
      {options.map(({ preset, preview }) => (
        <PresetTile
          key={preset?.key ?? ''}
          label={preset ? getName(preset) : t('effects.none')}
          layer={preview}
          isSelected={preset ? preset.key === selectedKey : !hasPresetEffect(layer)}
          onPress={() => selectPreset(preset)}
        />
      ))}
      {!presets &&
        SKELETON_KEYS.map(key => (
          <Skeleton key={key} width={PRESET_TILE_SIZE} height={PRESET_TILE_SIZE} />
        ))}
    </PanelStrip>
  );
}

function hasPresetEffect(layer: EffectLayer): boolean {
  return layer.type === 'text'
    ? listTextParts(layer.textEffectParameters).length > 0
    : layer.imageEffectParameters.filter !== null;
}

/** Reduces the effect parameters, which change on every slider step, to what the strip shows. */
function getShownFields(layer: EffectLayer) {
  const hasEffect = hasPresetEffect(layer);
  return { ...layer, textEffectParameters: hasEffect, imageEffectParameters: hasEffect };
}

/** The presets of the layer's kind, each previewed on the layer's own content. */
export const PresetStrip = memo(PresetStripView, (previous, next) =>
  shallow(getShownFields(previous.layer), getShownFields(next.layer)),
);
