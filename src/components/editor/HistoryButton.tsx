import { canRedo, canUndo } from '@surimono/editor';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { useEditor, useEditorState } from '@/contexts/EditorContext';

const ACTIONS = {
  undo: { icon: Undo2, labelKey: 'common.undo', canRun: canUndo },
  redo: { icon: Redo2, labelKey: 'editor.redo', canRun: canRedo },
} as const;

export function HistoryButton({ action }: { action: keyof typeof ACTIONS }) {
  const { icon, labelKey, canRun } = ACTIONS[action];
  const { t } = useTranslation();
  const editor = useEditor();
  const isEnabled = useEditorState(canRun);
  return (
    <IconButton
      icon={icon}
      label={t(labelKey)}
      disabled={!isEnabled}
      onPress={() => editor[action]()}
    />
  );
}
