import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PagedListFooter } from '@/components/common/PagedListFooter';
import { Skeleton } from '@/components/common/Skeleton';
import { TileGrid } from '@/components/common/TileGrid';
import type { PagedQuery } from '@/queries/usePagedQuery';

interface AssetGridProps<Item extends { id: string }> {
  /** Undefined while loading. */
  items: Item[] | undefined;
  /** Loads further pages. */
  query?: PagedQuery<Item>;
  minTileWidth: number;
  skeletonAspectRatios: readonly number[];
  header?: ReactElement;
  /** Shown in place of the grid. */
  message?: ReactNode;
  renderTile(item: Item, index: number): ReactElement;
}

const SKELETON_TILES = Array.from({ length: 24 }, (_, index) => ({ id: String(index) }));

/** A picker's endless masonry grid. */
export function AssetGrid<Item extends { id: string }>({
  items,
  query,
  minTileWidth,
  skeletonAspectRatios,
  header,
  message,
  renderTile,
}: AssetGridProps<Item>) {
  if (message) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.message}>
        {message}
      </ScrollView>
    );
  }
  const layoutProps = {
    masonry: true,
    isDense: true,
    minColumnWidth: minTileWidth,
    ListHeaderComponent: header,
  };
  if (!items) {
    return (
      <TileGrid
        {...layoutProps}
        scrollEnabled={false}
        data={SKELETON_TILES}
        renderItem={(_, index) => (
          <Skeleton
            style={{ aspectRatio: skeletonAspectRatios[index % skeletonAspectRatios.length] }}
          />
        )}
      />
    );
  }
  return (
    <TileGrid
      // New results start at the top.
      key={items
        .slice(0, 3)
        .map(item => item.id)
        .join()}
      {...layoutProps}
      data={items}
      renderItem={renderTile}
      ListFooterComponent={query && <PagedListFooter query={query} />}
      onEndReached={query?.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 1 } });
