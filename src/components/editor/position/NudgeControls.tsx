import { translateLayer } from '@surimono/document';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { ThemedText } from '@/components/common/ThemedText';
import { useEditor } from '@/contexts/EditorContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { PanelRow } from '../controls/PanelRow';
import { RepeatButton } from './RepeatButton';

const DIRECTIONS = [
  { name: 'left', icon: ArrowLeft, x: -1, y: 0 },
  { name: 'up', icon: ArrowUp, x: 0, y: -1 },
  { name: 'down', icon: ArrowDown, x: 0, y: 1 },
  { name: 'right', icon: ArrowRight, x: 1, y: 0 },
] as const;

/** In the design's unit. */
const STEPS = [1, 5, 20];

export function NudgeControls() {
  const { t } = useTranslation();
  const editor = useEditor();
  const { unit, pxPerUnit } = useLengthUnit();
  const [selectedStep, setSelectedStep] = useState(1);
  const distance = selectedStep * pxPerUnit;
  return (
    <>
      <PanelRow>
        {DIRECTIONS.map(({ name, icon, x, y }) => (
          <RepeatButton
            key={name}
            icon={icon}
            label={t(`editor.position.nudge.${name}`)}
            onPress={() =>
              editor.transformSelection(layer =>
                translateLayer(layer, { x: x * distance, y: y * distance }),
              )
            }
          />
        ))}
      </PanelRow>
      <PanelRow>
        <ThemedText variant="footnote" style={styles.label}>
          {t('editor.position.step')}
        </ThemedText>
        {STEPS.map(step => (
          <Chip
            key={step}
            label={`${step} ${unit}`}
            selected={step === selectedStep}
            onPress={() => setSelectedStep(step)}
          />
        ))}
      </PanelRow>
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, alignSelf: 'center' },
});
