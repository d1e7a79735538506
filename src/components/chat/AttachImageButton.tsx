import type { ImageSource } from '@surimono/document';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useImageImport } from '@/components/images/useImageImport';
import { usePlatform } from '@/contexts/PlatformContext';
import type { PickerSource } from '@/platform/PlatformServices';

export function AttachImageButton({ onAttach }: { onAttach(image: ImageSource): void }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const { importImage, isImporting, permissionSheet } = useImageImport('chatAttachment');
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  async function attachImage(source: PickerSource) {
    const image = await importImage(source);
    if (image) {
      onAttach(image);
    }
  }

  async function chooseSource() {
    if (await permissions.isDenied('camera')) {
      await attachImage('library');
    } else {
      setIsChoosingSource(true);
    }
  }

  return (
    <>
      <IconButton
        icon={ImagePlus}
        tone="muted"
        label={t('chat.attach')}
        disabled={isImporting}
        aria-busy={isImporting}
        onPress={chooseSource}
      />
      <MenuSheet
        visible={isChoosingSource}
        title={t('chat.attach')}
        items={[
          { icon: Images, label: t('chat.library'), onPress: () => attachImage('library') },
          { icon: Camera, label: t('chat.camera'), onPress: () => attachImage('camera') },
        ]}
        onClose={() => setIsChoosingSource(false)}
      />
      {permissionSheet}
    </>
  );
}
