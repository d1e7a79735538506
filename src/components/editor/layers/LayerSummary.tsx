import type { Layer } from '@surimono/document';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { LayerThumbnail } from '@/components/rendering/LayerThumbnail';
import { spacing } from '@/theme';

const THUMBNAIL_SIZE = 36;
/** Both white and black artwork show against it. */
const THUMBNAIL_BACKGROUND = '#C9C8CD';

interface LayerSummaryProps {
  layer: Layer;
  title: string;
  description?: string;
  isDimmed?: boolean;
}

/** The thumbnail and name of a layer, as the content of a row. */
export function LayerSummary({ layer, title, description, isDimmed }: LayerSummaryProps) {
  return (
    <View style={styles.summary}>
      <View style={[styles.thumbnail, isDimmed && styles.dimmed]}>
        <LayerThumbnail layer={layer} size={THUMBNAIL_SIZE} />
      </View>
      <View style={styles.texts}>
        <ThemedText tone={isDimmed ? 'muted' : 'primary'} numberOfLines={1}>
          {title}
        </ThemedText>
        {description !== undefined && (
          <ThemedText variant="caption" tone="muted">
            {description}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  thumbnail: { padding: 2, borderRadius: 6, backgroundColor: THUMBNAIL_BACKGROUND },
  dimmed: { opacity: 0.35 },
  texts: { flex: 1 },
});
