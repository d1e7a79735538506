import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/common/SwitchField';
import { useSelectedLayer } from '@/contexts/EditorContext';
import { EffectControls } from './EffectControls';
import { FilterControls } from './FilterControls';
import { PresetStrip } from './PresetStrip';
import { useImageEffect } from './useImageEffect';

export type ImageEffectSection = 'filter' | 'outline' | 'shadow';

const DEFAULT_OUTLINE = { color: '#FFFFFF', width: 0.03 };
const DEFAULT_SHADOW = { color: '#00000073', offsetX: 0.02, offsetY: 0.03, blur: 0.02 };

export function ImageEffectControls({ section }: { section: ImageEffectSection }) {
  const { t } = useTranslation();
  const [, changeParameters] = useImageEffect();
  const layer = useSelectedLayer('image');
  if (!layer) {
    return null;
  }
  const { filter, intensity, outline, shadow } = layer.imageEffectParameters;
  return (
    <>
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
    </>
  );
}
