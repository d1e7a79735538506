import type { LineItem } from '@surimono/contracts/lineItems';
import { View } from 'react-native';
import { ProductMockup } from '@/components/products/ProductMockup';
import { createThemedStyles, radii } from '@/theme';

export type PrintedGoods = Pick<LineItem, 'title' | 'product' | 'variant'> & {
  /** A storage path or a local reference. */
  renderPath: string | null;
};

/** A mock-up of a line's goods with its print render. */
export function GoodsThumbnail({ item, size }: { item: PrintedGoods; size: number }) {
  return (
    <View aria-hidden style={useStyles().tile}>
      <ProductMockup
        product={item.product}
        variant={item.variant}
        size={size}
        artworkPath={item.renderPath}
        artworkHasBleed
        closeUp
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.surfaceControl },
}));
