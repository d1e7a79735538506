import { formatGoodsLabel } from '@surimono/contracts/lineItems';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme';
import { GoodsThumbnail, type PrintedGoods } from './GoodsThumbnail';

interface GoodsRowProps {
  item: PrintedGoods;
  thumbnailSize?: number;
}

/** A line's mock-up, title and variant. The children go below the variant. */
export function GoodsRow({ item, thumbnailSize = 88, children }: PropsWithChildren<GoodsRowProps>) {
  const { language, getName } = useLocale();
  return (
    <View style={styles.row}>
      <GoodsThumbnail item={item} size={thumbnailSize} />
      <View style={styles.texts}>
        <ThemedText bold numberOfLines={2}>
          {item.title || getName(item.product)}
        </ThemedText>
        <ThemedText variant="footnote" tone="muted">
          {formatGoodsLabel(item, language)}
        </ThemedText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
