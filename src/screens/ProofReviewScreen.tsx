import { formatGoodsLabel } from '@surimono/contracts/lineItems';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductDesignLoader } from '@/components/addToCart/ProductDesignLoader';
import { ProofApproval } from '@/components/addToCart/ProofApproval';
import { SummaryRow } from '@/components/cart/SummaryRow';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { ProofLine } from '@/hooks/useApproveProof';
import { useQueuedLines } from '@/hooks/useQueuedLines';
import { useLocale } from '@/i18n/useLocale';
import type { ScreenProps } from '@/navigation/routes';
import { useCartQuery } from '@/queries/cart';

/** Replaces the render of a design's outdated lines in one color, whose print check they share. */
export function ProofReviewScreen({ route }: ScreenProps<'ProofReview'>) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { designId } = route.params;
  const { syncDesigns } = useWorkspace();
  const cartItems = useCartQuery().data?.items ?? [];
  const queuedLines = useQueuedLines().filter(line => line.payload.designId === designId);

  // The edit may come from another device. If this fails, the version on this device is shown.
  useEffect(() => void Promise.allSettled([syncDesigns()]), [syncDesigns]);

  const outdatedLines: ProofLine[] = [
    ...cartItems
      .filter(item => item.designId === designId && item.isAvailable && item.isRenderOutdated)
      .map(({ id, variant, quantity }) => ({
        variant,
        quantity,
        cartItemId: id,
        supersededEntryId: queuedLines.find(line => line.payload.cartItemId === id)?.id,
      })),
    ...queuedLines
      .filter(line => !line.payload.cartItemId && line.refusal?.code === 'render_outdated')
      .map(({ id, payload: { variant, quantity } }) => ({
        variant,
        quantity,
        cartItemId: null,
        supersededEntryId: id,
      })),
  ];

  return (
    <ProductDesignLoader title={t('commerce.proofReview.title')} {...route.params}>
      {({ draft, document, product, variant }) => {
        const lines = outdatedLines.filter(line => line.variant.colour === variant.colour);
        return (
          <ProofApproval
            screenTitle={t('commerce.proofReview.title')}
            submitLabel={t('commerce.proofReview.submit')}
            subject={{
              title: draft.title,
              document,
              product,
              lines,
              resolveDesignId: () => designId,
            }}
            variant={variant}
          >
            <SectionHeading title={t('commerce.proofReview.lines')} />
            {lines.map((line, index) => (
              <SummaryRow
                key={index}
                label={formatGoodsLabel({ product, variant: line.variant }, language)}
                value={t('commerce.pieceCount', { count: line.quantity })}
              />
            ))}
          </ProofApproval>
        );
      }}
    </ProductDesignLoader>
  );
}
