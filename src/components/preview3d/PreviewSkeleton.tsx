import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/common/Skeleton';
import { CONTROL_HEIGHT, radii, spacing } from '@/theme';

export function PreviewSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton radius={radii.card} style={styles.stage} />
      <Skeleton height={CONTROL_HEIGHT} />
      <Skeleton height={CONTROL_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.lg, padding: spacing.lg },
  stage: { flex: 1 },
});
