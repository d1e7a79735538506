import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { PanelScrollView } from '../controls/PanelScrollView';
import { ImageEffectControls, type ImageEffectSection } from './ImageEffectControls';

const SECTIONS: ImageEffectSection[] = ['filter', 'outline', 'shadow'];

/** It does not read the layer, so a slider step renders only the controls. */
export function ImageEffectsPanel() {
  const { t } = useTranslation();
  const [section, setSection] = useState<ImageEffectSection>('filter');
  return (
    <PanelScrollView>
      <SegmentedControl
        options={SECTIONS.map(value => ({ value, label: t(`effects.sections.${value}`) }))}
        value={section}
        onChange={value => setSection(value)}
      />
      <ImageEffectControls section={section} />
    </PanelScrollView>
  );
}
