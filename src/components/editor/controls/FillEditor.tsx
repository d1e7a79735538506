import { createSolidFill, type Fill } from '@surimono/document';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { spacing } from '@/theme';
import { ColorPicker } from './ColorPicker';
import { convertFill, updateStop, type FillType } from './fillEditing';
import { GradientStopsBar } from './GradientStopsBar';
import { PanelSlider } from './PanelSlider';
import { formatDegrees } from './valueFormats';

const FILL_TYPES: FillType[] = ['none', 'solid', 'linear', 'radial'];

interface FillEditorProps {
  fill: Fill | null;
  allowSolid?: boolean;
  onChange(fill: Fill): void;
  /** When given, the editor also offers no fill. */
  onClear?(): void;
}

/** Edits a solid color, or a linear or radial gradient and its stops. */
export function FillEditor({ fill, allowSolid = true, onChange, onClear }: FillEditorProps) {
  const { t } = useTranslation();
  const [chosenIndex, setChosenIndex] = useState(0);
  const gradient = fill?.type === 'solid' ? null : fill;
  const stopIndex = Math.min(chosenIndex, (gradient?.stops.length ?? 1) - 1);
  const color = fill?.type === 'solid' ? fill.color : gradient?.stops[stopIndex]?.color;
  const options = FILL_TYPES.filter(
    type => (type !== 'none' || onClear) && (type !== 'solid' || allowSolid),
  ).map(type => ({ value: type, label: t(`editor.fill.${type}`) }));

  function changeType(type: FillType) {
    const convertedFill = convertFill(fill, type);
    if (convertedFill) {
      onChange(convertedFill);
    } else {
      onClear?.();
    }
  }

  function changeColor(nextColor: string) {
    onChange(
      gradient
        ? { ...gradient, stops: updateStop(gradient.stops, stopIndex, { color: nextColor }) }
        : createSolidFill(nextColor),
    );
  }

  return (
    <View style={styles.editor}>
      <SegmentedControl options={options} value={fill?.type ?? 'none'} onChange={changeType} />
      {gradient && (
        <View>
          <GradientStopsBar
            stops={gradient.stops}
            selectedIndex={stopIndex}
            onSelect={setChosenIndex}
            onChange={stops => onChange({ ...gradient, stops })}
          />
          {gradient.type === 'linear' && (
            <PanelSlider
              label={t('editor.fill.angle')}
              value={gradient.angle}
              minimum={0}
              maximum={360}
              step={5}
              formatValue={formatDegrees}
              onChange={angle => onChange({ ...gradient, angle })}
            />
          )}
        </View>
      )}
      <ColorPicker color={color ?? null} onChange={changeColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
});
