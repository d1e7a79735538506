import Aperture from 'lucide-react-native/icons/aperture';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Spinner } from '@/components/common/Spinner';
import { useImageImport } from '@/components/images/useImageImport';
import { useEditor, useEditorDesign } from '@/contexts/EditorContext';
import { useAppNavigation } from '@/navigation/routes';
import { PanelAction } from '../controls/PanelAction';
import { PanelRow } from '../controls/PanelRow';

interface ImageSourceOptionsProps {
  /** The image layer to show the chosen image in. Without it, a layer is added. */
  replaceLayerId?: string;
  /** Called when these options are no longer needed. */
  onFinish(): void;
}

/** The places that an image can come from. */
export function ImageSourceOptions({ replaceLayerId, onFinish }: ImageSourceOptionsProps) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { designId } = useEditorDesign();
  const navigation = useAppNavigation();
  const { importImage, isImporting, permissionSheet } = useImageImport();

  function openStockPicker(source: 'builtin' | 'provider') {
    navigation.navigate('StockPicker', { designId, source, replaceLayerId });
    onFinish();
  }

  async function importFromLibrary() {
    const image = await importImage('library');
    if (image && editor.placeImage(image, replaceLayerId)) {
      onFinish();
    }
  }

  return (
    <>
      <PanelRow>
        <PanelAction
          icon={isImporting ? undefined : Images}
          label={t('editor.images.library')}
          disabled={isImporting}
          onPress={importFromLibrary}
        >
          <Spinner />
        </PanelAction>
        <PanelAction
          icon={Search}
          label={t('editor.images.stock')}
          onPress={() => openStockPicker('builtin')}
        />
        <PanelAction
          icon={Aperture}
          label={t('editor.images.provider')}
          onPress={() => openStockPicker('provider')}
        />
      </PanelRow>
      {permissionSheet}
    </>
  );
}
