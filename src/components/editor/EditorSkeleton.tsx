import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/common/Skeleton';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme';

const TOOL_COUNT = 5;

export function EditorSkeleton() {
  return (
    <>
      <View style={styles.canvas}>
        <Skeleton width="100%" style={styles.page} />
      </View>
      <View style={styles.toolbar}>
        {Array.from({ length: TOOL_COUNT }, (_, index) => (
          <Skeleton key={index} width={TOUCH_TARGET_SIZE} height={TOUCH_TARGET_SIZE} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, justifyContent: 'center', padding: spacing.xl },
  page: { aspectRatio: 1, maxHeight: '100%' },
  toolbar: { flexDirection: 'row', justifyContent: 'space-around', padding: spacing.sm },
});
