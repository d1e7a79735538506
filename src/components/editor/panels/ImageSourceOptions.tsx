import Aperture from 'lucide-react-native/icons/aperture';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Spinner } from '@/components/common/Spinner';
import { useImageImport } from '@/components/images/useImageImport';
import { useEditor, useEditorDesign } from '@/contexts/EditorContext';
import { useAppNavigation } from '@/navigation/routes';
import type { PickerSource } from '@/platform/PlatformServices';
import { PanelAction } from '../controls/PanelAction';
import { PanelRow } from '../controls/PanelRow';

const DEVICE_SOURCES = [
  { source: 'library', icon: Images, labelKey: 'editor.images.library' },
  { source: 'camera', icon: Camera, labelKey: 'images.camera' },
  { source: 'files', icon: FolderOpen, labelKey: 'images.files' },
] as const;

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
  const { importImage, activeSource, isImporting, isCameraDenied, permissionSheet } =
    useImageImport();

  function openStockPicker(source: 'builtin' | 'provider') {
    navigation.navigate('StockPicker', { designId, source, replaceLayerId });
    onFinish();
  }

  async function importFromDevice(source: PickerSource) {
    const image = await importImage(source);
    if (image && editor.insertOrReplaceImage(image, replaceLayerId)) {
      onFinish();
    }
  }

  return (
    <>
      <PanelRow>
        {DEVICE_SOURCES.filter(({ source }) => source !== 'camera' || !isCameraDenied).map(
          ({ source, icon, labelKey }) => (
            <PanelAction
              key={source}
              icon={source === activeSource ? undefined : icon}
              label={t(labelKey)}
              disabled={isImporting}
              onPress={() => importFromDevice(source)}
            >
              <Spinner />
            </PanelAction>
          ),
        )}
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
