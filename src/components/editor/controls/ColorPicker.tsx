import { listDocumentColors } from '@surimono/document';
import Pipette from 'lucide-react-native/icons/pipette';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { ThemedText } from '@/components/common/ThemedText';
import { useEditor, useRequestColor } from '@/contexts/EditorContext';
import { spacing } from '@/theme';
import { COLOR_PALETTES } from './colorPalettes';
import { CustomColorEditor } from './CustomColorEditor';
import { SwatchRow } from './SwatchRow';

const MAX_DESIGN_COLOR_COUNT = 16;

interface ColorPickerProps {
  /** Null selects no swatch. */
  color: string | null;
  onChange(color: string): void;
}

/** The design's own colors and the palettes, with a custom color editor and an eyedropper. */
export function ColorPicker({ color, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  const editor = useEditor();
  const requestColor = useRequestColor();
  const [isCustom, setIsCustom] = useState(false);
  // Read once, so that the swatches do not move under the finger as the design changes.
  const [designColors] = useState(() =>
    listDocumentColors(editor.getState().document).slice(0, MAX_DESIGN_COLOR_COUNT),
  );
  const currentColor = color?.toUpperCase();

  useEffect(() => () => requestColor(null), [requestColor]);

  function selectColor(selectedColor: string) {
    Keyboard.dismiss();
    editor.commitTransaction();
    onChange(selectedColor);
  }

  // The eyedropper answers later, by when an undo or another stop may have replaced `onChange`.
  const selectColorRef = useRef(selectColor);
  useEffect(() => {
    selectColorRef.current = selectColor;
  });

  function renderSwatches(label: string, colors: string[]) {
    return (
      <SwatchRow
        label={label}
        colors={colors}
        selectedIndex={colors.findIndex(swatchColor => swatchColor === currentColor)}
        onSelect={selectColor}
      />
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.firstRow}>
        <IconButton
          icon={SlidersHorizontal}
          variant={isCustom ? 'filled' : 'tonal'}
          iconSize={20}
          label={t('editor.color.custom')}
          aria-expanded={isCustom}
          onPress={() => setIsCustom(!isCustom)}
        />
        <IconButton
          icon={Pipette}
          variant="tonal"
          iconSize={20}
          label={t('editor.color.eyedropper')}
          onPress={() =>
            requestColor({ onPick: pickedColor => selectColorRef.current(pickedColor) })
          }
        />
        {designColors.length > 0 && renderSwatches(t('editor.color.designColors'), designColors)}
      </View>
      {isCustom ? (
        <CustomColorEditor color={currentColor ?? '#FFFFFF'} onChange={onChange} />
      ) : (
        COLOR_PALETTES.map(({ key, colors }) => (
          <View key={key}>
            <ThemedText variant="caption" tone="muted" bold>
              {t(`editor.color.palettes.${key}`)}
            </ThemedText>
            {renderSwatches(t(`editor.color.palettes.${key}`), colors.split(' '))}
          </View>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  firstRow: { flexDirection: 'row', gap: spacing.sm },
});
