import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/common/Skeleton';
import { spacing } from '@/theme';

export function TileGridSkeleton() {
  return (
    <View style={styles.grid}>
      {Array.from({ length: 12 }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton style={styles.tile} />
          <Skeleton width="60%" height={14} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    overflow: 'hidden',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
  },
  cell: { flexGrow: 1, flexBasis: '40%', maxWidth: 188, gap: spacing.sm },
  tile: { aspectRatio: 1 },
});
