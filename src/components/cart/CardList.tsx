import type { Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

/** A column of cards with a small render window, since each card draws a mock-up. */
export function CardList<Item>(listProps: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  return (
    <FlatList
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // On Android, clipping detaches a focused input when the keyboard resizes the list.
      removeClippedSubviews={false}
      contentContainerStyle={styles.column}
      ListHeaderComponentStyle={styles.section}
      ListFooterComponentStyle={styles.section}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  section: { gap: spacing.lg },
});
