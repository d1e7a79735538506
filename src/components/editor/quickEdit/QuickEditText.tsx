import { MAX_TEXT_LENGTH, type TextLayer } from '@surimono/document';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/common/TextField';
import { useEditor } from '@/contexts/EditorContext';
import { spacing } from '@/theme';

const MAX_VISIBLE_LINE_COUNT = 4;

/** Replaces the words of a text layer. Its frame stays as designed, and longer text shrinks. */
export function QuickEditText({ layer, number }: { layer: TextLayer; number: number }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const [overlongText, setOverlongText] = useState<string | null>(null);
  const value = overlongText ?? layer.text;

  function changeText(text: string) {
    const isOverlong = Array.from(text).length > MAX_TEXT_LENGTH;
    setOverlongText(isOverlong ? text : null);
    if (!isOverlong) {
      editor.beginTransaction();
      editor.updateLayer(layer.id, { text, sizing: 'shrink' });
    }
  }

  return (
    <TextField
      multiline
      numberOfLines={Math.min(MAX_VISIBLE_LINE_COUNT, value.split('\n').length)}
      label={t('editor.quickEdit.text', { number })}
      value={value}
      error={
        overlongText === null
          ? undefined
          : t('editor.quickEdit.textTooLong', { maximum: MAX_TEXT_LENGTH })
      }
      onChangeText={changeText}
      onFocus={() => editor.select([layer.id])}
      onBlur={() => editor.commitTransaction()}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
});
