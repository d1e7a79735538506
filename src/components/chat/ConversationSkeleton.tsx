import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/common/Skeleton';
import { radii, spacing } from '@/theme';

export function ConversationSkeleton() {
  return (
    <View style={styles.list}>
      <Skeleton width="55%" height={40} radius={radii.card} style={styles.own} />
      <Skeleton width="72%" height={84} radius={radii.card} />
      <Skeleton width="64%" height={62} radius={radii.card} style={styles.own} />
      <Skeleton width="40%" height={40} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'flex-end', gap: spacing.lg, padding: spacing.lg },
  own: { alignSelf: 'flex-end' },
});
