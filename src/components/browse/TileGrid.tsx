import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { spacing } from '@/theme';

const MIN_COLUMN_WIDTH = 200;

interface TileGridProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'masonry' | 'onEndReached' | 'ListFooterComponent' | 'getItemType'
> {
  renderItem(item: Item): ReactElement;
}

/** Two columns on a phone and more on a tablet. */
export function TileGrid<Item extends { id: string }>({
  renderItem,
  ...listProps
}: TileGridProps<Item>) {
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {width > 0 && (
        <FlashList
          {...listProps}
          numColumns={Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH))}
          keyExtractor={item => item.id}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingHorizontal: spacing.lg - spacing.md / 2, paddingBottom: spacing.lg },
  cell: { paddingHorizontal: spacing.md / 2, paddingVertical: spacing.sm },
});
