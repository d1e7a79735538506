import Image from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pencil from 'lucide-react-native/icons/pencil';
import Proportions from 'lucide-react-native/icons/proportions';
import Shapes from 'lucide-react-native/icons/shapes';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { LayersPanel } from '../layers/LayersPanel';
import { MultiSelectToggle } from '../layers/MultiSelectToggle';
import { BackgroundPanel } from '../panels/BackgroundPanel';
import { ImagesPanel } from '../panels/ImagesPanel';
import { RenamePanel } from '../panels/RenamePanel';
import { QuickEditPanel } from '../quickEdit/QuickEditPanel';
import { ShapesPanel } from '../shapes/ShapesPanel';
import type { EditorTool } from './editorTool';

/** General tools that need no selection. */
export const designTools: EditorTool[] = [
  {
    id: 'images',
    icon: Image,
    getLabel: t => t('editor.tools.images'),
    scope: 'design',
    Panel: ImagesPanel,
    panelHeight: 'full',
  },
  {
    id: 'shapes',
    icon: Shapes,
    getLabel: t => t('editor.tools.shapes'),
    scope: 'design',
    Panel: ShapesPanel,
  },
  {
    id: 'background',
    icon: PaintBucket,
    getLabel: t => t('editor.tools.background'),
    scope: 'design',
    Panel: BackgroundPanel,
    panelHeight: 'full',
  },
  {
    id: 'quickEdit',
    icon: SquarePen,
    getLabel: t => t('editor.tools.quickEdit'),
    scope: 'design',
    Panel: QuickEditPanel,
    panelHeight: 'full',
  },
  {
    id: 'rename',
    icon: Pencil,
    getLabel: t => t('browse.designs.rename'),
    scope: 'design',
    Panel: RenamePanel,
  },
  {
    id: 'reuse',
    icon: Proportions,
    getLabel: t => t('editor.tools.reuse'),
    getDescription: t => t('editor.tools.reuseDescription'),
    scope: 'design',
    onPress: ({ navigation, design }) =>
      navigation.navigate('FormatPicker', { sourceDesignId: design.designId }),
  },
  {
    id: 'layers',
    icon: Layers,
    getLabel: t => t('editor.tools.layers'),
    scope: 'design',
    isHiddenFromToolbar: true,
    Panel: LayersPanel,
    PanelHeaderAction: MultiSelectToggle,
    panelHeight: 'full',
  },
];
