import Blend from 'lucide-react-native/icons/blend';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Link from 'lucide-react-native/icons/link';
import Move from 'lucide-react-native/icons/move';
import Palette from 'lucide-react-native/icons/palette';
import Replace from 'lucide-react-native/icons/replace';
import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import SquaresIntersect from 'lucide-react-native/icons/squares-intersect';
import { MaskPanel } from '../mask/MaskPanel';
import { ColorPanel } from '../panels/ColorPanel';
import { OpacityPanel } from '../panels/OpacityPanel';
import { PatternPanel } from '../panels/PatternPanel';
import { ReplaceImagePanel } from '../panels/ReplaceImagePanel';
import { PositionPanel } from '../position/PositionPanel';
import { QrCodePanel } from '../shapes/QrCodePanel';
import { ShapeStylePanel } from '../shapes/ShapeStylePanel';
import type { EditorTool } from './editorTool';

/** General tools for the selected layers. */
export const layerTools: EditorTool[] = [
  {
    id: 'color',
    icon: Palette,
    getLabel: t => t('editor.tools.color'),
    scope: 'selection',
    isAvailable: ({ layer }) => layer !== undefined && layer.type !== 'image',
    Panel: ColorPanel,
    panelHeight: 'full',
  },
  {
    id: 'replaceImage',
    icon: Replace,
    getLabel: t => t('editor.tools.replaceImage'),
    scope: 'selection',
    isAvailable: ({ layer }) => layer?.type === 'image',
    Panel: ReplaceImagePanel,
    panelHeight: 'full',
  },
  {
    id: 'pattern',
    icon: Grid3x3,
    getLabel: t => t('editor.tools.pattern'),
    scope: 'selection',
    isAvailable: ({ layer }) => layer?.type === 'illustration' && layer.tiling !== null,
    Panel: PatternPanel,
  },
  {
    id: 'shapeStyle',
    icon: SquareRoundCorner,
    getLabel: t => t('editor.tools.shapeStyle'),
    scope: 'selection',
    isAvailable: ({ layer }) => layer?.type === 'shape' && layer.shape !== 'qrCode',
    Panel: ShapeStylePanel,
  },
  {
    id: 'qrCode',
    icon: Link,
    getLabel: t => t('editor.tools.qrCode'),
    scope: 'selection',
    isAvailable: ({ layer }) => layer?.type === 'shape' && layer.shape === 'qrCode',
    Panel: QrCodePanel,
  },
  {
    id: 'mask',
    icon: SquaresIntersect,
    getLabel: t => t('editor.tools.mask'),
    scope: 'selection',
    layerTypes: ['image', 'gradient', 'text', 'illustration'],
    getEmptyMessage: t => t('editor.mask.empty'),
    Panel: MaskPanel,
    panelHeight: 'full',
  },
  {
    id: 'position',
    icon: Move,
    getLabel: t => t('editor.tools.position'),
    scope: 'selection',
    Panel: PositionPanel,
  },
  {
    id: 'opacity',
    icon: Blend,
    getLabel: t => t('editor.tools.opacity'),
    scope: 'selection',
    Panel: OpacityPanel,
  },
];
