import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { spacing } from '@/theme';

export function GoodsListSkeleton() {
  return (
    <View style={styles.list}>
      {[0, 1, 2].map(index => (
        <Card key={index} style={styles.card}>
          <Skeleton width={88} height={88} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={18} />
            <Skeleton width="90%" height={14} />
            <Skeleton width="40%" height={14} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
