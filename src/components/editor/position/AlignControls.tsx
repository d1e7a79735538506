import { alignLayers, distributeLayers } from '@surimono/document';
import AlignCenterHorizontal from 'lucide-react-native/icons/align-center-horizontal';
import AlignCenterVertical from 'lucide-react-native/icons/align-center-vertical';
import AlignEndHorizontal from 'lucide-react-native/icons/align-end-horizontal';
import AlignEndVertical from 'lucide-react-native/icons/align-end-vertical';
import AlignHorizontalSpaceBetween from 'lucide-react-native/icons/align-horizontal-space-between';
import AlignStartHorizontal from 'lucide-react-native/icons/align-start-horizontal';
import AlignStartVertical from 'lucide-react-native/icons/align-start-vertical';
import AlignVerticalSpaceBetween from 'lucide-react-native/icons/align-vertical-space-between';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { PanelAction } from '../controls/PanelAction';
import { PanelRow } from '../controls/PanelRow';

const ROWS = [
  {
    axis: 'horizontal',
    distributeIcon: AlignHorizontalSpaceBetween,
    alignments: [
      ['left', AlignStartVertical],
      ['center', AlignCenterVertical],
      ['right', AlignEndVertical],
    ],
  },
  {
    axis: 'vertical',
    distributeIcon: AlignVerticalSpaceBetween,
    alignments: [
      ['top', AlignStartHorizontal],
      ['middle', AlignCenterHorizontal],
      ['bottom', AlignEndHorizontal],
    ],
  },
] as const;

export function AlignControls() {
  const { t } = useTranslation();
  const editor = useEditor();
  const canDistribute = useEditorState(state => state.selectedLayerIds.length >= 3);
  return ROWS.map(({ axis, distributeIcon, alignments }) => (
    <PanelRow key={axis}>
      {alignments.map(([alignment, icon]) => (
        <PanelAction
          key={alignment}
          icon={icon}
          label={t(`editor.position.${alignment}`)}
          onPress={() =>
            editor.editSelection((document, ids) => alignLayers(document, ids, alignment))
          }
        />
      ))}
      {canDistribute && (
        <PanelAction
          icon={distributeIcon}
          label={t(`editor.position.distribute.${axis}`)}
          onPress={() =>
            editor.editSelection((document, ids) => distributeLayers(document, ids, axis))
          }
        />
      )}
    </PanelRow>
  ));
}
