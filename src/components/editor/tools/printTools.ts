import PrinterCheck from 'lucide-react-native/icons/printer-check';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { PrintCheckPanel } from '@/components/print/PrintCheckPanel';
import { ProductPanel } from '@/components/print/ProductPanel';
import type { EditorTool } from './editorTool';

export const printTools: EditorTool[] = [
  {
    id: 'productColor',
    icon: SwatchBook,
    scope: 'design',
    getLabel: t => t('print.product.tool'),
    isAvailable: ({ design }) => design.variant !== undefined,
    Panel: ProductPanel,
  },
  {
    id: 'preview3d',
    icon: Rotate3d,
    scope: 'design',
    getLabel: t => t('print.preview.tool'),
    isAvailable: ({ design }) => design.product?.has3d === true,
    onPress: ({ navigation, design }) =>
      navigation.navigate('Preview3d', { designId: design.designId }),
  },
  {
    id: 'printCheck',
    icon: PrinterCheck,
    scope: 'design',
    getLabel: t => t('print.check.title'),
    isAvailable: ({ design }) => design.variant !== undefined,
    Panel: PrintCheckPanel,
  },
];
