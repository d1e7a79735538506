import { designTitleSchema, MAX_TITLE_LENGTH } from '@surimono/contracts/designs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common/TextField';
import { useEditor, useEditorDesign } from '@/contexts/EditorContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { PanelScrollView } from '../controls/PanelScrollView';

const parseTitle = (text: string) => designTitleSchema.min(1).safeParse(text).data;

/** Renames the design as the member types. Invalid text restores the title that it opened with. */
export function RenamePanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const { designId } = useEditorDesign();
  const { designs } = useWorkspace();
  const [initialTitle] = useState(() => designs.store.getState().drafts.get(designId)?.title ?? '');
  const [text, setText] = useState(initialTitle);

  function changeText(nextText: string) {
    setText(nextText);
    designs.updateDesign(designId, { title: parseTitle(nextText) ?? initialTitle });
  }

  return (
    <PanelScrollView>
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        label={t('browse.designs.name')}
        placeholder={initialTitle}
        value={text}
        error={
          text === '' || parseTitle(text)
            ? undefined
            : t('browse.designs.nameError', { maximum: MAX_TITLE_LENGTH })
        }
        onChangeText={changeText}
        onSubmitEditing={() => parseTitle(text) && editor.closeTool()}
      />
    </PanelScrollView>
  );
}
