import {
  applyMask,
  isMaskSource,
  releaseMask,
  type GradientLayer,
  type ImageLayer,
  type Layer,
} from '@surimono/document';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { MaskOptionList } from './MaskOptionList';

/** Chooses the layer whose shape clips `target`. */
export function MaskSourceChooser({ target }: { target: ImageLayer | GradientLayer }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const layers = useEditorState(state => state.document.layers);
  const sourceId = target.maskSourceLayerId;

  function getRefusalReason(layer: Layer) {
    if (!isMaskSource(layer)) {
      return t(
        layer.type === 'illustration'
          ? 'editor.mask.multipleColors'
          : 'editor.mask.unsupportedType',
      );
    }
    return layer.hidden ? t('editor.mask.hidden') : undefined;
  }

  const options = layers
    .filter(layer => layer !== target)
    .reverse()
    .sort((first, second) => Number(isMaskSource(second)) - Number(isMaskSource(first)))
    .map(layer => ({
      layer,
      isSelected: layer.id === sourceId,
      refusalReason: getRefusalReason(layer),
    }));
  const choiceHint = t(
    layers.some(isMaskSource) ? 'editor.mask.chooseSource' : 'editor.mask.noSource',
  );

  return (
    <MaskOptionList
      hint={sourceId ? t('editor.mask.moveHint') : choiceHint}
      options={options}
      onSelect={source => editor.edit(document => applyMask(document, target.id, source.id))}
    >
      {sourceId !== null && (
        <>
          <Chip
            icon={PenTool}
            label={t('editor.mask.editSource')}
            onPress={() => {
              editor.select([sourceId]);
              editor.closeTool();
            }}
          />
          <Chip
            icon={Unlink}
            label={t('editor.mask.release')}
            onPress={() => editor.edit(document => releaseMask(document, target.id))}
          />
        </>
      )}
    </MaskOptionList>
  );
}
