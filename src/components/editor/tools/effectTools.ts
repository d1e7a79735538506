import Crop from 'lucide-react-native/icons/crop';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { CropPanel } from '../crop/CropPanel';
import { AdjustPanel } from '../effects/AdjustPanel';
import { EffectsPanel } from '../effects/EffectsPanel';
import { ResetAdjustmentsButton } from '../effects/ResetAdjustmentsButton';
import type { EditorTool, ToolSelection } from './editorTool';

const isImageSelected = ({ layer }: ToolSelection) => layer?.type === 'image';

export const effectTools: EditorTool[] = [
  {
    id: 'effects',
    icon: Sparkles,
    getLabel: t => t('effects.title'),
    scope: 'selection',
    layerTypes: ['text', 'image'],
    getEmptyMessage: t => t('effects.empty'),
    Panel: EffectsPanel,
    panelHeight: 'full',
  },
  {
    id: 'adjust',
    icon: SlidersHorizontal,
    getLabel: t => t('effects.adjust.title'),
    scope: 'selection',
    isAvailable: isImageSelected,
    Panel: AdjustPanel,
    PanelHeaderAction: ResetAdjustmentsButton,
  },
  {
    id: 'crop',
    icon: Crop,
    getLabel: t => t('effects.crop.title'),
    scope: 'selection',
    isAvailable: isImageSelected,
    Panel: CropPanel,
  },
];
