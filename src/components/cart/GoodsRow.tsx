import { formatGoodsLabel } from '@surimono/contracts/lineItems';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme';
import { GoodsThumbnail, type PrintedGoods } from './GoodsThumbnail';

interface GoodsRowProps {
  item: PrintedGoods;
  thumbnailSize?: number;
  /** An icon button for the top right corner. */
  action?: ReactNode;
}

/** A line's mock-up, title and variant. The children go below the variant. */
export function GoodsRow({
  item,
  thumbnailSize = 88,
  action,
  children,
}: PropsWithChildren<GoodsRowProps>) {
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
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', margin: -spacing.sm },
});
