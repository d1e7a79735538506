import { findLayer, removeLayers, type DesignDocument, type TextLayer } from '@surimono/document';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/common/TextField';
import { useEditor } from '@/contexts/EditorContext';
import { applyTypedText } from './textEdits';
import { TEXT_PRESET_IDS } from './textPresets';
import { useLimitedText } from './useLimitedText';

function removeIfBlank(document: DesignDocument, layerId: string): DesignDocument {
  const layer = findLayer(document, layerId);
  const isBlank = layer?.type === 'text' && layer.text.trim() === '';
  return isBlank ? removeLayers(document, [layerId]) : document;
}

/**
 * Edits the text of `layer` live. The field's value is always exactly what was
 * typed, because rewriting it would end an input method's composition.
 */
export function LayerTextInput({ layer }: { layer: TextLayer }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const inputRef = useRef<TextInput>(null);
  // A preset's sample is selected, so that typing replaces it.
  const [initialSelection, setInitialSelection] = useState<TextInputProps['selection']>(() => {
    const isSample = TEXT_PRESET_IDS.some(id => t(`text.presets.${id}.sample`) === layer.text);
    return { start: isSample ? 0 : layer.text.length, end: layer.text.length };
  });

  // A blank layer cannot be seen or tapped, so it is removed from the undo history too.
  useEffect(
    () => () => editor.amendHistory(document => removeIfBlank(document, layer.id)),
    [editor, layer.id],
  );

  const fieldProps = useLimitedText(layer.text, text => {
    setInitialSelection(undefined);
    applyTypedText(editor, layer.id, text);
  });

  function clearText() {
    fieldProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      autoFocus
      multiline
      textAlignVertical="top"
      label={t('text.input.label')}
      {...fieldProps}
      selection={initialSelection}
      trailing={
        <IconButton
          icon={CircleX}
          iconSize={18}
          tone="muted"
          label={t('text.input.clear')}
          onPress={clearText}
        />
      }
      onSelectionChange={() => setInitialSelection(undefined)}
      onBlur={() => editor.commitTransaction()}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { height: 80 },
});
