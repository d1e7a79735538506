import type { TextLayer } from '@surimono/document';
import AlignCenterHorizontal from 'lucide-react-native/icons/align-center-horizontal';
import AlignEndHorizontal from 'lucide-react-native/icons/align-end-horizontal';
import AlignStartHorizontal from 'lucide-react-native/icons/align-start-horizontal';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useEditor } from '@/contexts/EditorContext';
import { TOUCH_TARGET_SIZE } from '@/theme';
import { PanelRow } from '../controls/PanelRow';
import { changeWritingMode } from './textEdits';

const ALIGNMENTS = ['start', 'center', 'end'] as const;
const WRITING_MODES = ['horizontal', 'vertical'] as const;
const ALIGNMENT_ICONS = {
  horizontal: { start: TextAlignStart, center: TextAlignCenter, end: TextAlignEnd },
  vertical: { start: AlignStartHorizontal, center: AlignCenterHorizontal, end: AlignEndHorizontal },
};

/** The writing direction and the alignment along it. */
export function TextFlowControls({ layer }: { layer: TextLayer }) {
  const { t } = useTranslation();
  const editor = useEditor();
  return (
    <PanelRow>
      <SegmentedControl
        options={WRITING_MODES.map(value => ({
          value,
          label: t(`text.format.writingModes.${value}`),
        }))}
        value={layer.writingMode}
        onChange={writingMode => changeWritingMode(editor, layer, writingMode)}
        style={styles.writingMode}
      />
      <SegmentedControl
        options={ALIGNMENTS.map(value => ({
          value,
          label: t(`text.format.align.${layer.writingMode}.${value}`),
          icon: ALIGNMENT_ICONS[layer.writingMode][value],
        }))}
        value={layer.align}
        onChange={align => editor.updateLayer(layer.id, { align })}
        style={styles.alignment}
      />
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  writingMode: { flex: 1 },
  alignment: { width: ALIGNMENTS.length * TOUCH_TARGET_SIZE },
});
