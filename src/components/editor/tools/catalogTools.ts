import Sticker from 'lucide-react-native/icons/sticker';
import type { EditorTool } from './editorTool';

export const catalogTools: EditorTool[] = [
  {
    id: 'illustrations',
    icon: Sticker,
    getLabel: t => t('catalog.materials.title'),
    scope: 'design',
    onPress: ({ navigation, design }) =>
      navigation.navigate('MaterialPicker', { designId: design.designId }),
  },
];
