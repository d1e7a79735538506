import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { spacing } from '@/theme';

const DEFAULT_MIN_COLUMN_WIDTH = 200;

interface TileGridProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'data'
  | 'masonry'
  | 'scrollEnabled'
  | 'onEndReached'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'getItemType'
> {
  minColumnWidth?: number;
  /** Narrows the gaps between tiles. */
  isDense?: boolean;
  renderItem(item: Item, index: number): ReactElement;
}

/** Two columns on a phone and more on a tablet. */
export function TileGrid<Item extends { id: string }>({
  minColumnWidth = DEFAULT_MIN_COLUMN_WIDTH,
  isDense = false,
  renderItem,
  ...listProps
}: TileGridProps<Item>) {
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {width > 0 && (
        <FlashList
          {...listProps}
          numColumns={Math.max(2, Math.floor(width / minColumnWidth))}
          keyExtractor={item => item.id}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={isDense ? styles.denseContent : styles.content}
          renderItem={({ item, index }) => (
            <View style={isDense ? styles.denseCell : styles.cell}>{renderItem(item, index)}</View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingHorizontal: spacing.lg - spacing.md / 2, paddingBottom: spacing.lg },
  denseContent: { paddingHorizontal: spacing.lg - spacing.xs, paddingBottom: spacing.lg },
  denseCell: { padding: spacing.xs },
  cell: { paddingHorizontal: spacing.md / 2, paddingVertical: spacing.sm },
});
