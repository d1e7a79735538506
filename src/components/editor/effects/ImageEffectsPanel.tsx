import type { ImageLayer } from '@surimono/document';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SwitchField } from '@/components/common/SwitchField';
import { PanelScrollView } from '../controls/PanelScrollView';
import { EffectControls } from './EffectControls';
import { FilterControls } from './FilterControls';
import { PresetStrip } from './PresetStrip';
import { useImageEffect } from './useImageEffect';

const SECTIONS = ['filter', 'outline', 'shadow'] as const;
const DEFAULT_OUTLINE = { color: '#FFFFFF', width: 0.03 };
const DEFAULT_SHADOW = { color: '#00000073', offsetX: 0.02, offsetY: 0.03, blur: 0.02 };

export function ImageEffectsPanel({ layer }: { layer: ImageLayer }) {
  const { t } = useTranslation();
  const [, changeParameters] = useImageEffect();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('filter');
  const { filter, intensity, outline, shadow } = layer.imageEffectParameters;
  return (
    <PanelScrollView>
      <SegmentedControl
        options={SECTIONS.map(value => ({ value, label: t(`effects.sections.${value}`) }))}
        value={section}
        onChange={value => setSection(value)}
      />
      {section === 'filter' && (
        <>
          <PresetStrip layer={layer} />
          {filter && (
            <FilterControls filter={filter} intensity={intensity} onChange={changeParameters} />
          )}
        </>
      )}
      {section === 'outline' && (
        <>
          <SwitchField
            label={t('effects.stickerOutline')}
            description={t('effects.followsShape')}
            value={outline !== null}
            onChange={isOn => changeParameters({ outline: isOn ? DEFAULT_OUTLINE : null })}
          />
          {outline && (
            <EffectControls
              effect={outline}
              maximums={{ width: 0.15 }}
              onChange={changed => changeParameters({ outline: changed })}
            />
          )}
        </>
      )}
      {section === 'shadow' && (
        <>
          <SwitchField
            label={t('effects.dropShadow')}
            description={t('effects.followsShape')}
            value={shadow !== null}
            onChange={isOn => changeParameters({ shadow: isOn ? DEFAULT_SHADOW : null })}
          />
          {shadow && (
            <EffectControls
              effect={shadow}
              maximums={{ blur: 0.1, offsetX: 0.2, offsetY: 0.2 }}
              onChange={changed => changeParameters({ shadow: changed })}
            />
          )}
        </>
      )}
    </PanelScrollView>
  );
}
