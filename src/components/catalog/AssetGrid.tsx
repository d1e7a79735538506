import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PagedListFooter } from '@/components/common/PagedListFooter';
import { Skeleton } from '@/components/common/Skeleton';
import type { PagedQuery } from '@/queries/usePagedQuery';
import { spacing } from '@/theme';

interface AssetGridProps<Item extends { id: string }> {
  /** Undefined while loading. */
  items: Item[] | undefined;
  /** Loads further pages. */
  query?: PagedQuery<Item>;
  /** The list returns to its top when this changes. */
  listKey: string;
  minTileWidth: number;
  skeletonAspectRatios: readonly number[];
  header?: ReactElement;
  /** Shown in place of the grid. */
  message?: ReactNode;
  renderTile(item: Item, index: number): ReactElement;
}

const MIN_COLUMN_COUNT = 2;
const SKELETON_ROW_COUNT = 8;

/** An endless masonry grid with as many columns as fit. */
export function AssetGrid<Item extends { id: string }>({
  items,
  query,
  listKey,
  minTileWidth,
  skeletonAspectRatios,
  header,
  message,
  renderTile,
}: AssetGridProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / minTileWidth));

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [listKey]);

  function renderContent() {
    if (message) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.message}>
          {message}
        </ScrollView>
      );
    }
    if (!items) {
      return (
        <View style={[styles.content, styles.skeleton]}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.fill}>
              {Array.from({ length: SKELETON_ROW_COUNT }, (_row, rowIndex) => (
                <View key={rowIndex} style={styles.cell}>
                  <Skeleton
                    style={{
                      aspectRatio:
                        skeletonAspectRatios[
                          (columnIndex + rowIndex) % skeletonAspectRatios.length
                        ],
                    }}
                  />
                </View>
              ))}
            </View>
          ))}
        </View>
      );
    }
    return (
      <FlashList
        key={columnCount}
        ref={listRef}
        masonry
        numColumns={columnCount}
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => <View style={styles.cell}>{renderTile(item, index)}</View>}
        ListHeaderComponent={header}
        ListFooterComponent={query && <PagedListFooter query={query} />}
        onEndReached={query?.loadNextPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <View style={styles.fill} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  message: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  skeleton: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  cell: { padding: spacing.xs },
});
