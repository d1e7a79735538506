import { flipLayers } from '@surimono/document';
import { canRestack } from '@surimono/editor';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import FlipVertical2 from 'lucide-react-native/icons/flip-vertical-2';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { PanelAction } from '../controls/PanelAction';
import { PanelRow } from '../controls/PanelRow';

const FLIPS = [
  ['horizontal', FlipHorizontal2],
  ['vertical', FlipVertical2],
] as const;

/** The stacking order of the selection, and its flips. */
export function ArrangeControls() {
  const { t } = useTranslation();
  const editor = useEditor();
  const canRaise = useEditorState(state => canRestack(state, 'front'));
  const canLower = useEditorState(state => canRestack(state, 'back'));
  const moves = [
    ['front', ArrowUpToLine, canRaise],
    ['forward', ArrowUp, canRaise],
    ['backward', ArrowDown, canLower],
    ['back', ArrowDownToLine, canLower],
  ] as const;
  return (
    <>
      <PanelRow>
        {moves.map(([move, icon, isEnabled]) => (
          <PanelAction
            key={move}
            icon={icon}
            label={t(`editor.position.${move}`)}
            disabled={!isEnabled}
            onPress={() => editor.reorderSelection(move)}
          />
        ))}
      </PanelRow>
      <PanelRow>
        {FLIPS.map(([axis, icon]) => (
          <PanelAction
            key={axis}
            icon={icon}
            label={t(`editor.position.flip.${axis}`)}
            onPress={() => editor.editSelection((document, ids) => flipLayers(document, ids, axis))}
          />
        ))}
      </PanelRow>
    </>
  );
}
