import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View, type LayoutRectangle } from 'react-native';
import Gallery from 'react-native-awesome-gallery';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes, spacing, ThemeContext, themes } from '@/theme';
import { IconButton } from './IconButton';
import { MediaImage } from './MediaImage';

export interface GalleryImage {
  mediaRef: string;
  widthPx: number;
  heightPx: number;
  label: string;
  /** Shown behind a transparent image. */
  backgroundColor?: string;
}

interface ImageGalleryProps<Item extends GalleryImage> {
  images: Item[];
  initialIndex?: number;
  /** Drawn in the dark theme below the current image. */
  renderFooter?(image: Item): ReactNode;
  onClose(): void;
}

/** A full-screen, zoomable viewer. It is open while it is mounted. */
export function ImageGallery<Item extends GalleryImage>({
  images,
  initialIndex = 0,
  renderFooter,
  onClose,
}: ImageGalleryProps<Item>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [viewport, setViewport] = useState<LayoutRectangle>();
  const currentImage = images[index];
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={currentImage?.label}
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ThemeContext value={themes.dark}>
        <GestureHandlerRootView
          style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <View style={styles.viewport} onLayout={event => setViewport(event.nativeEvent.layout)}>
            {viewport && (
              <Gallery
                data={images}
                initialIndex={initialIndex}
                numToRender={3}
                containerDimensions={{ width: viewport.width, height: viewport.height }}
                style={styles.gallery}
                onIndexChange={setIndex}
                onSwipeToClose={onClose}
                renderItem={({ item, setImageDimensions }) => {
                  const scale = Math.min(
                    viewport.width / item.widthPx,
                    viewport.height / item.heightPx,
                  );
                  const size = { width: item.widthPx * scale, height: item.heightPx * scale };
                  return (
                    <View style={styles.page} onLayout={() => setImageDimensions(size)}>
                      <MediaImage
                        mediaRef={item.mediaRef}
                        rendition="proxy"
                        label={item.label}
                        resizeMode="contain"
                        style={[size, { backgroundColor: item.backgroundColor }]}
                      />
                    </View>
                  );
                }}
              />
            )}
            <IconButton
              icon={X}
              variant="tonal"
              label={t('common.close')}
              onPress={onClose}
              style={styles.close}
            />
          </View>
          {currentImage && renderFooter && (
            <View style={styles.footer}>{renderFooter(currentImage)}</View>
          )}
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: palettes.dark.surfaceBase },
  viewport: { flex: 1, overflow: 'hidden' },
  gallery: { backgroundColor: palettes.dark.surfaceBase },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  close: { position: 'absolute', top: spacing.sm, right: spacing.md },
  footer: { gap: spacing.sm, padding: spacing.lg },
});
