import { useEffect, useState } from 'react';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { useEditor } from '@/contexts/EditorContext';

interface ParsedFieldProps<Value> extends Omit<TextFieldProps, 'value' | 'onChange' | 'error'> {
  /** The design's current value, formatted. */
  value: string;
  invalidMessage: string;
  parseText(text: string): Value | null;
  onChange(value: Value): void;
}

/**
 * A field that applies its text whenever that parses, as one undo step per visit. The typed text is
 * never reformatted while the field has focus, and invalid text stays visible with its message.
 */
export function ParsedField<Value>({
  value,
  invalidMessage,
  parseText,
  onChange,
  ...fieldProps
}: ParsedFieldProps<Value>) {
  const editor = useEditor();
  const [draftText, setDraftText] = useState<string | null>(null);
  // The value that the design had when invalid text was left in the field.
  const [valueAtRejection, setValueAtRejection] = useState<string | null>(null);
  if (valueAtRejection !== null && valueAtRejection !== value) {
    setValueAtRejection(null);
    setDraftText(null);
  }

  // A native field that is removed while it has focus sends no blur event.
  const hasDraft = draftText !== null;
  useEffect(() => (hasDraft ? () => editor.commitTransaction() : undefined), [editor, hasDraft]);

  function changeText(text: string) {
    setDraftText(text);
    setValueAtRejection(null);
    const parsedValue = parseText(text);
    if (parsedValue === null) {
      // A prefix of the text may have parsed, and must not stay applied.
      editor.cancelTransaction();
    } else {
      editor.beginTransaction();
      onChange(parsedValue);
    }
  }

  function finishEditing() {
    editor.commitTransaction();
    if (draftText !== null && parseText(draftText) === null) {
      setValueAtRejection(value);
    } else {
      setDraftText(null);
    }
  }

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
      value={draftText ?? value}
      error={valueAtRejection === null ? undefined : invalidMessage}
      onChangeText={changeText}
      onFocus={() => editor.commitTransaction()}
      onBlur={finishEditing}
    />
  );
}
