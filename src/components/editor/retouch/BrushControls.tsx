import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ThemedText } from '@/components/common/ThemedText';
import { PanelSlider } from '../controls/PanelSlider';
import type { Brush } from './useBrushGesture';

const MODES = ['erase', 'restore'] as const;

export function BrushControls({ brush, onChange }: { brush: Brush; onChange(brush: Brush): void }) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        options={MODES.map(mode => ({ value: mode, label: t(`images.retouch.${mode}`) }))}
        value={brush.mode}
        onChange={mode => onChange({ ...brush, mode })}
      />
      <PanelSlider
        label={t('images.retouch.size')}
        value={brush.diameterDp}
        minimum={6}
        maximum={90}
        step={1}
        onChange={diameterDp => onChange({ ...brush, diameterDp })}
      />
      <ThemedText variant="footnote" tone="muted" centered>
        {t('images.retouch.hint')}
      </ThemedText>
    </>
  );
}
