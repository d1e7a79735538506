import { createSolidFill } from '@surimono/document';
import Heading from 'lucide-react-native/icons/heading';
import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import Rainbow from 'lucide-react-native/icons/rainbow';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useEditor } from '@/contexts/EditorContext';
import { useShowError } from '@/hooks/useShowError';
import { PanelAction } from '../controls/PanelAction';
import { PanelRow } from '../controls/PanelRow';
import { PanelScrollView } from '../controls/PanelScrollView';
import { useInkColor } from '../useInkColor';
import { createPresetLayer, type TextPresetId } from './textPresets';

const PRESET_TILES = [
  { presetId: 'body', icon: TextAlignStart },
  { presetId: 'vertical', icon: AArrowDown },
  { presetId: 'arc', icon: Rainbow },
] as const;

/** Adds a text layer and opens the keyboard on it. */
export function AddTextPanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const getInkColor = useInkColor();
  const showError = useShowError();
  // The layer is positioned by its fitted frame, which needs its font.
  const preparation = useMutation({
    async mutationFn(presetId: TextPresetId) {
      const sample = t(`text.presets.${presetId}.sample`);
      const { document } = editor.getState();
      const layer = createPresetLayer(presetId, sample, document);
      await editor.fonts.prepare([layer]);
      const color = getInkColor(editor.positionLayer(layer));
      return { ...layer, fill: createSolidFill(color) };
    },
    onError: error => showError(error),
  });

  function addText(presetId: TextPresetId) {
    preparation.mutate(presetId, {
      onSuccess(layer) {
        if (editor.insertLayer(layer)) {
          editor.openTool('editText');
        }
      },
    });
  }

  return (
    <PanelScrollView>
      <Button
        variant="tonal"
        icon={Heading}
        label={t('text.presets.heading.label')}
        onPress={() => addText('heading')}
      />
      <PanelRow>
        {PRESET_TILES.map(({ presetId, icon }) => (
          <PanelAction
            key={presetId}
            icon={icon}
            label={t(`text.presets.${presetId}.label`)}
            onPress={() => addText(presetId)}
          />
        ))}
      </PanelRow>
    </PanelScrollView>
  );
}
