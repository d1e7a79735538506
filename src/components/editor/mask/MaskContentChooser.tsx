import {
  addLayers,
  applyMask,
  createLayer,
  isMaskTarget,
  listMaskTargets,
  releaseMask,
  scaleLayer,
  type DesignDocument,
  type Layer,
} from '@surimono/document';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { ListRow } from '@/components/common/ListRow';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { useLayerName } from '@/hooks/useLayerName';
import { MaskOptionList } from './MaskOptionList';

/** Glyphs can extend beyond their frame, so a new gradient is this much larger. */
const GRADIENT_OVERSIZE = 1.1;

/** Chooses the image or gradient that shows inside `source`. */
export function MaskContentChooser({ source }: { source: Layer }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const getLayerName = useLayerName();
  const currentDocument = useEditorState(state => state.document);
  const contentIds = listMaskTargets(currentDocument, source.id).map(layer => layer.id);
  const releaseContent = (document: DesignDocument) => contentIds.reduce(releaseMask, document);

  function addGradient() {
    const { x, y, w, h, rotation } = scaleLayer(source, GRADIENT_OVERSIZE);
    const gradient = createLayer('gradient', {
      x,
      y,
      w,
      h,
      rotation,
      maskSourceLayerId: source.id,
    });
    editor.edit(document =>
      addLayers(releaseContent(document), [gradient], document.layers.indexOf(source)),
    );
  }

  function getRefusalReason({ locked, hidden }: Layer) {
    return locked || hidden ? t(locked ? 'editor.mask.locked' : 'editor.mask.hidden') : undefined;
  }

  const options = currentDocument.layers
    .filter(isMaskTarget)
    .reverse()
    .map(layer => ({
      layer,
      isSelected: contentIds.includes(layer.id),
      refusalReason: getRefusalReason(layer),
    }));

  return (
    <MaskOptionList
      hint={t('editor.mask.chooseContent', { name: getLayerName(source) })}
      options={options}
      footer={
        <ListRow
          icon={Plus}
          label={t('editor.mask.newGradient')}
          trailing={null}
          onPress={addGradient}
          style={styles.addRow}
        />
      }
      onSelect={target =>
        editor.edit(document => applyMask(releaseContent(document), target.id, source.id))
      }
    >
      {contentIds.length > 0 && (
        <>
          <Chip
            icon={Move}
            label={t('editor.mask.moveContent')}
            onPress={() => editor.select(contentIds)}
          />
          <Chip
            icon={Unlink}
            label={t('editor.mask.release')}
            onPress={() => editor.edit(releaseContent)}
          />
        </>
      )}
    </MaskOptionList>
  );
}

const styles = StyleSheet.create({
  addRow: { gap: 14, paddingHorizontal: 2 },
});
