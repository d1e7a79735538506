import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Type from 'lucide-react-native/icons/type';
import { FontPanel } from '../fonts/FontPanel';
import { AddTextPanel } from '../text/AddTextPanel';
import { EditTextPanel } from '../text/EditTextPanel';
import { TextFormatPanel } from '../text/TextFormatPanel';
import type { EditorTool, ToolSelection } from './editorTool';

function isTextSelected({ layer }: ToolSelection): boolean {
  return layer?.type === 'text';
}

export const textTools: EditorTool[] = [
  {
    id: 'text',
    icon: Type,
    getLabel: t => t('text.tools.add'),
    scope: 'design',
    Panel: AddTextPanel,
  },
  {
    id: 'editText',
    icon: Keyboard,
    getLabel: t => t('text.tools.edit'),
    scope: 'selection',
    isAvailable: isTextSelected,
    Panel: EditTextPanel,
  },
  {
    id: 'fonts',
    icon: CaseSensitive,
    getLabel: t => t('text.tools.fonts'),
    scope: 'selection',
    layerTypes: ['text'],
    getEmptyMessage: t => t('text.tools.noText'),
    Panel: FontPanel,
    panelHeight: 'full',
  },
  {
    id: 'textFormat',
    icon: ALargeSmall,
    getLabel: t => t('text.tools.format'),
    scope: 'selection',
    isAvailable: isTextSelected,
    Panel: TextFormatPanel,
  },
];
