import type { ComponentProps, ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/common/SectionHeading';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { getTileAspectRatio, type TileSubject } from './ArtworkTile';

const SQUARE_TILE_SIZE = 148;
const MAX_TILE_WIDTH = 272;
const MAX_TILE_HEIGHT = 216;

/** Returns a width that gives tiles of every shape about the same area. */
export function getRowTileWidth(subject: TileSubject): number {
  const aspectRatio = getTileAspectRatio(subject);
  return Math.round(
    Math.min(
      SQUARE_TILE_SIZE * aspectRatio ** (aspectRatio > 1 ? 0.7 : 0.4),
      MAX_TILE_WIDTH,
      MAX_TILE_HEIGHT * aspectRatio,
    ),
  );
}

interface TileRowProps<Item> extends Pick<
  ComponentProps<typeof SectionHeading>,
  'title' | 'action'
> {
  items: Item[];
  renderItem(item: Item): ReactElement;
}

/** A titled, horizontally scrolling section. It is absent without items. */
export function TileRow<Item extends { id: string }>({
  items,
  renderItem,
  ...headingProps
}: TileRowProps<Item>) {
  if (items.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} style={styles.heading} />
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        data={items}
        initialNumToRender={4}
        windowSize={3}
        keyExtractor={item => item.id}
        renderItem={({ item }) => renderItem(item)}
        contentContainerStyle={styles.items}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.md },
  heading: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.lg },
  items: { alignItems: 'flex-end', gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 1 },
});
