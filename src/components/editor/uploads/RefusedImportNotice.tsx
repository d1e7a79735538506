import { removeLayers } from '@surimono/document';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { ThemedText } from '@/components/common/ThemedText';
import { WarningPill } from '@/components/common/WarningPill';
import { useEditor } from '@/contexts/EditorContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePendingLayers } from './usePendingLayers';

/** Explains a layer whose file the server refused, which keeps the design from syncing. */
export function RefusedImportNotice() {
  const { t } = useTranslation();
  const editor = useEditor();
  const getErrorMessage = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  const refused = usePendingLayers().find(({ entry }) => entry.refusal);
  if (!refused) {
    return null;
  }
  const layerId = refused.layer.id;

  function chooseReplacement() {
    setIsOpen(false);
    editor.updateLayer(layerId, { locked: false });
    editor.select([layerId]);
    editor.openTool('replaceImage');
  }

  function removeLayer() {
    setIsOpen(false);
    editor.edit(document => removeLayers(document, [layerId]));
  }

  return (
    <>
      <WarningPill message={t('images.refusal.pill')} onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title={t('images.phases.refused')}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button label={t('images.refusal.replace')} onPress={chooseReplacement} />
            <Button variant="tonal" label={t('images.refusal.removeLayer')} onPress={removeLayer} />
          </>
        }
      >
        <ThemedText>{getErrorMessage(refused.entry.refusal)}</ThemedText>
        <ThemedText tone="muted">{t('images.refusal.consequence')}</ThemedText>
      </Sheet>
    </>
  );
}
