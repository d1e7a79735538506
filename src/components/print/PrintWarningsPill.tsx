import { useTranslation } from 'react-i18next';
import { WarningPill } from '@/components/common/WarningPill';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { useEditorPrintCheck } from './useEditorPrintCheck';

const CHECK_DEBOUNCE_MS = 350;

/** Counts the open design's print warnings, and opens their list. */
export function PrintWarningsPill() {
  const { t } = useTranslation();
  const editor = useEditor();
  const isListOpen = useEditorState(state => state.activeToolId === 'printCheck');
  const { warnings } = useEditorPrintCheck(CHECK_DEBOUNCE_MS);
  if (warnings.length === 0 || isListOpen) {
    return null;
  }
  return (
    <WarningPill
      message={t('print.check.warningCount', { count: warnings.length })}
      onPress={() => editor.openTool('printCheck')}
    />
  );
}
