import { useTranslation } from 'react-i18next';
import { WarningPill } from '@/components/common/WarningPill';
import { useEditor } from '@/contexts/EditorContext';
import { useTextProblem } from './useTextProblem';

const MAX_LISTED_CHARACTER_COUNT = 5;

/** Names the characters that no font has, or reports an unknown font, and opens that text. */
export function TextProblemNotice() {
  const { t } = useTranslation();
  const editor = useEditor();
  const problem = useTextProblem();
  if (!problem) {
    return null;
  }
  const { layerId, missingCharacters } = problem;
  const isFontMissing = missingCharacters.length === 0;
  const ellipsis = missingCharacters.length > MAX_LISTED_CHARACTER_COUNT ? '…' : '';
  const characters = missingCharacters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ') + ellipsis;

  function openLayer() {
    editor.select([layerId]);
    editor.openTool(isFontMissing ? 'fonts' : 'editText');
  }

  return (
    <WarningPill
      message={
        isFontMissing
          ? t('text.notices.missingFont')
          : t('text.notices.missingCharacters', { characters })
      }
      onPress={openLayer}
    />
  );
}
