import { FlashList } from '@shopify/flash-list';
import type { ImageSource } from '@surimono/document';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { PagedListFooter } from '@/components/common/PagedListFooter';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useLibraryImages, type LibraryImage } from '@/queries/uploads';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { UploadFailureNotice } from './UploadFailureNotice';
import { UploadLibraryPlaceholder } from './UploadLibraryPlaceholder';
import { UploadRemovalSheet } from './UploadRemovalSheet';
import { UploadTile } from './UploadTile';

const MIN_COLUMN_WIDTH = 90;

interface UploadLibraryProps {
  /** Scrolls with the grid. */
  header: ReactNode;
  onChoose(image: ImageSource): void;
}

/** "My uploads": every image that the member has imported, ready to use again. */
export function UploadLibrary({ header, onChoose }: UploadLibraryProps) {
  const { t } = useTranslation();
  const { images, query } = useLibraryImages();
  const [width, handleLayout] = useLayoutWidth();
  const [isRemoving, setIsRemoving] = useState(false);
  const [imageToRemove, setImageToRemove] = useState<LibraryImage | null>(null);
  const columnCount = Math.floor(width / MIN_COLUMN_WIDTH);

  if (isRemoving && images.length === 0) {
    setIsRemoving(false);
  }

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      {columnCount > 0 && (
        <FlashList
          data={images}
          numColumns={columnCount}
          keyExtractor={image => image.entry?.localRef ?? image.source.imageRef}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          onEndReached={query.loadNextPage}
          renderItem={({ item, index }) => (
            <UploadTile
              image={item}
              number={index + 1}
              isRemoving={isRemoving}
              onChoose={() => onChoose(item.source)}
              onRemove={() => setImageToRemove(item)}
            />
          )}
          ListHeaderComponent={
            <View style={styles.inset}>
              {header}
              <View style={styles.heading}>
                <SectionHeading title={t('images.library.title')} style={styles.fill} />
                {images.length > 0 && (
                  <Button
                    compact
                    variant="plain"
                    label={t(isRemoving ? 'images.library.stopEditing' : 'images.library.edit')}
                    onPress={() => setIsRemoving(!isRemoving)}
                    style={styles.edit}
                  />
                )}
              </View>
              <UploadFailureNotice />
            </View>
          }
          ListEmptyComponent={
            <View style={styles.inset}>
              <UploadLibraryPlaceholder query={query} columnCount={columnCount} />
            </View>
          }
          ListFooterComponent={<PagedListFooter query={query} />}
        />
      )}
      <UploadRemovalSheet image={imageToRemove} onClose={() => setImageToRemove(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  heading: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  edit: { marginRight: -spacing.md },
});
