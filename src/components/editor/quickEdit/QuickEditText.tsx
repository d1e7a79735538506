import type { TextLayer } from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/common/TextField';
import { useEditor } from '@/contexts/EditorContext';
import { spacing } from '@/theme';
import { useLimitedText } from '../text/useLimitedText';

const MAX_VISIBLE_LINE_COUNT = 4;

/** Replaces the words of a text layer. Its frame stays as designed, and longer text shrinks. */
export function QuickEditText({ layer, number }: { layer: TextLayer; number: number }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const field = useLimitedText(layer.text, text => {
    editor.beginTransaction();
    editor.updateLayer(layer.id, { text, sizing: 'shrink' });
  });

  return (
    <TextField
      multiline
      numberOfLines={Math.min(MAX_VISIBLE_LINE_COUNT, field.value.split('\n').length)}
      label={t('editor.quickEdit.text', { number })}
      {...field}
      onFocus={() => editor.select([layer.id])}
      onBlur={() => editor.commitTransaction()}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
});
