import { parseWebUrl } from '@surimono/editor';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/common/SwitchField';
import { useEditor, useSelectedLayer } from '@/contexts/EditorContext';
import { ColorField } from '../controls/ColorField';
import { PanelScrollView } from '../controls/PanelScrollView';
import { ParsedField } from '../controls/ParsedField';
import { useUrlField } from './useUrlField';

export function QrCodePanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const layer = useSelectedLayer('shape');
  const urlField = useUrlField();
  if (!layer) {
    return null;
  }
  const setBackground = (qrBackgroundColor: string | null) =>
    editor.updateLayer(layer.id, { qrBackgroundColor });
  return (
    <PanelScrollView>
      <ParsedField
        {...urlField}
        selectTextOnFocus={false}
        value={layer.url}
        parseText={parseWebUrl}
        onChange={url => editor.updateLayer(layer.id, { url })}
      />
      <SwitchField
        label={t('editor.qrCode.hasBackground')}
        description={t('editor.qrCode.backgroundHint')}
        value={layer.qrBackgroundColor !== null}
        onChange={hasBackground => setBackground(hasBackground ? '#FFFFFF' : null)}
      />
      {layer.qrBackgroundColor !== null && (
        <ColorField
          label={t('editor.qrCode.backgroundColor')}
          color={layer.qrBackgroundColor}
          onChange={setBackground}
        />
      )}
    </PanelScrollView>
  );
}
