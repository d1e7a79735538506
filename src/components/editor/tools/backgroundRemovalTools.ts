import Eraser from 'lucide-react-native/icons/eraser';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { BackgroundRemovalPanel } from '../cutout/BackgroundRemovalPanel';
import { CleanUpPanel } from '../cutout/CleanUpPanel';
import type { EditorTool } from './editorTool';

export const backgroundRemovalTools: EditorTool[] = [
  {
    id: 'removeBackground',
    icon: WandSparkles,
    getLabel: t => t('images.removal.title'),
    scope: 'selection',
    layerTypes: ['image'],
    getEmptyMessage: t => t('images.removal.empty'),
    Panel: BackgroundRemovalPanel,
  },
  {
    id: 'cleanUp',
    icon: Eraser,
    getLabel: t => t('images.cleanUp.title'),
    scope: 'selection',
    isAvailable: ({ layer }) => layer?.type === 'image',
    Panel: CleanUpPanel,
  },
];
