import type { Product, ProductVariant } from '@surimono/contracts/products';
import {
  BLEED_MM,
  convertMmToPx,
  getPrintAreaSize,
  refitDocument,
  type DesignDocument,
} from '@surimono/document';
import { getProductAppearance } from '@surimono/mockups';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useDesignImage } from '@/hooks/useDesignImage';
import { useRenderErrorMessage } from '@/hooks/useRenderErrorMessage';
import { useLocale } from '@/i18n/useLocale';
import type { Draft } from '@/sync/draft';
import { CaptureActions } from './CaptureActions';
import { FlatPreview } from './FlatPreview';
import { PreviewOrderCard } from './PreviewOrderCard';
import { useViewer } from './useViewer';
import { ViewerStage } from './ViewerStage';

const TEXTURE_SIDE_PX = 1400;

interface ProductPreviewProps {
  draft: Draft;
  document: DesignDocument;
  product: Product;
  designVariant: ProductVariant;
  onAddToCart(variantId: string): void;
}

export function ProductPreview({
  draft,
  document,
  product,
  designVariant,
  onAddToCart,
}: ProductPreviewProps) {
  const { t } = useTranslation();
  const { getName } = useLocale();
  const { designs } = useWorkspace();
  const getErrorMessage = useRenderErrorMessage();
  const viewer = useViewer();
  const [variantId, setVariantId] = useState(designVariant.id);
  const variant = product.variants.find(({ id }) => id === variantId) ?? designVariant;
  const appearance = useMemo(() => getProductAppearance(product, variant), [product, variant]);
  const isRefitted = variant.formatId !== draft.formatId;
  const { w, h } = variant.printAreaMm;
  const artwork = useDesignImage(
    useMemo(
      () =>
        isRefitted
          ? refitDocument(document, getPrintAreaSize({ w, h }), convertMmToPx(BLEED_MM))
          : document,
      [document, isRefitted, w, h],
    ),
    TEXTURE_SIDE_PX,
  );
  const hasFailed = Boolean(artwork.error) || viewer.status === 'failed';

  function selectVariant({ id, formatId }: ProductVariant) {
    setVariantId(id);
    if (formatId === draft.formatId) {
      designs.updateDesign(draft.id, { variantId: id });
    }
  }

  return (
    <Screen
      title={t('print.preview.title')}
      actions={!hasFailed && <CaptureActions viewer={viewer} title={draft.title} />}
    >
      {hasFailed ? (
        <FlatPreview
          product={product}
          variant={variant}
          artworkUri={artwork.uri}
          message={
            artwork.error ? getErrorMessage(artwork.error) : t('print.preview.failedMessage')
          }
          onRetry={() => {
            viewer.clearFailure();
            artwork.retry();
          }}
        />
      ) : (
        <ViewerStage
          viewer={viewer}
          label={t('print.preview.model', { name: getName(product) })}
          appearance={appearance}
          artworkUri={artwork.uri}
        />
      )}
      <PreviewOrderCard
        product={product}
        variant={variant}
        isRefitted={isRefitted}
        onSelectVariant={selectVariant}
        onAddToCart={() => onAddToCart(variant.id)}
      />
    </Screen>
  );
}
