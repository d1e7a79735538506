import { isMaskSource, isMaskTarget, resolvePalette } from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useEditor, useSelectedLayer } from '@/contexts/EditorContext';
import { PanelScrollView } from '../controls/PanelScrollView';
import { MaskContentChooser } from './MaskContentChooser';
import { MaskSourceChooser } from './MaskSourceChooser';

/** Completes a mask from whichever half is selected: the content or the source. */
export function MaskPanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const layer = useSelectedLayer();
  if (!layer) {
    return null;
  }
  if (isMaskTarget(layer)) {
    return <MaskSourceChooser target={layer} />;
  }
  if (layer.type !== 'illustration' || isMaskSource(layer)) {
    return <MaskContentChooser source={layer} />;
  }
  const colours = resolvePalette(layer).map((color, _, [firstColor = color]) => firstColor);
  return (
    <PanelScrollView>
      <Notice title={t('editor.mask.multipleColors')} message={t('editor.mask.unsupportedType')} />
      <Button
        variant="tonal"
        label={t('editor.mask.useOneColor')}
        onPress={() => editor.updateLayer(layer.id, { colours })}
      />
    </PanelScrollView>
  );
}
