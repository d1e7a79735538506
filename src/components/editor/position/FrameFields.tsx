import { normalizeDegrees } from '@surimono/document';
import {
  getMaxLayerSide,
  getSelectionFrame,
  parseDecimal,
  setFrameValue,
  type FrameKey,
} from '@surimono/editor';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useEditor, useSelectedLayers } from '@/contexts/EditorContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { PanelRow } from '../controls/PanelRow';
import { PanelSlider } from '../controls/PanelSlider';
import { ParsedField } from '../controls/ParsedField';
import { formatDegrees } from '../controls/valueFormats';

/** The iOS number pads have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The size, position and rotation of the selection as numbers. */
export function FrameFields() {
  const { t } = useTranslation();
  const editor = useEditor();
  const layers = useSelectedLayers();
  const { unit, pxPerUnit, convertToUnit } = useLengthUnit();
  const frame = getSelectionFrame(layers);
  if (!frame) {
    return null;
  }
  const maximum = Math.round(convertToUnit(getMaxLayerSide(editor.getState().document)));
  const changeValue = (key: FrameKey, value: number) =>
    editor.editSelection((document, ids) => setFrameValue(document, ids, key, value));

  const renderField = (key: Exclude<FrameKey, 'rotation'>) => {
    const isSize = key === 'w' || key === 'h';
    const minimum = isSize ? 1 : -maximum;
    return (
      <ParsedField
        label={t(`editor.position.fields.${key}`, { unit })}
        value={String(convertToUnit(frame[key]))}
        keyboardType={isSize ? 'decimal-pad' : SIGNED_KEYBOARD_TYPE}
        invalidMessage={t('editor.position.invalidNumber', { minimum, maximum })}
        parseText={text => {
          const value = parseDecimal(text);
          return value !== null && value >= minimum && value <= maximum ? value : null;
        }}
        onChange={value => changeValue(key, value * pxPerUnit)}
        containerStyle={styles.field}
      />
    );
  };

  return (
    <>
      <PanelRow>
        {renderField('w')}
        {renderField('h')}
      </PanelRow>
      {layers.length === 1 && (
        <PanelSlider
          label={t('editor.position.rotation')}
          value={normalizeDegrees(frame.rotation)}
          minimum={-179}
          maximum={180}
          step={1}
          formatValue={formatDegrees}
          onChange={rotation => changeValue('rotation', rotation)}
        />
      )}
      <PanelRow>
        {renderField('x')}
        {renderField('y')}
      </PanelRow>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
