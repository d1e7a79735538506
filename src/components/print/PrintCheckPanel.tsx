import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { Spinner } from '@/components/common/Spinner';
import { PanelScrollView } from '@/components/editor/controls/PanelScrollView';
import { useEditor } from '@/contexts/EditorContext';
import { useRenderErrorMessage } from '@/hooks/useRenderErrorMessage';
import { PrintWarningList } from './PrintWarningList';
import { useEditorPrintCheck } from './useEditorPrintCheck';

export function PrintCheckPanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const getErrorMessage = useRenderErrorMessage();
  const { status, warnings, isBlank, checkedDocument, error, retry } = useEditorPrintCheck(0);

  function renderResult() {
    if (error) {
      return (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      );
    }
    if (!checkedDocument) {
      return <Spinner size="large" />;
    }
    if (warnings.length > 0) {
      return (
        <PrintWarningList
          document={checkedDocument}
          warnings={warnings}
          isFixDisabled={status !== 'ready'}
          onFix={({ fix }) => fix && editor.edit(fix)}
          onSelectLayer={layerId => editor.select([layerId])}
        />
      );
    }
    return isBlank ? (
      <Notice title={t('print.check.blankTitle')} message={t('print.check.blankMessage')} />
    ) : (
      <Notice
        tone="success"
        title={t('print.check.passedTitle')}
        message={t('print.check.passedMessage')}
      />
    );
  }

  return <PanelScrollView>{renderResult()}</PanelScrollView>;
}
