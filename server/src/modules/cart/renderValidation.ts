import type { AddCartItemRequest } from '@surimono/contracts/cart';
import { getPrintRenderSize } from '@surimono/document';
import type { Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { requireUpload } from '../uploads/repository';

/**
 * Checks that `renderPath` is a printable render of the design's current version, sized for an
 * orderable variant of the design's format. Returns the design and the variant.
 */
export async function validateRender(
  transaction: Transaction,
  userId: string,
  { designId, documentHash, variantId, renderPath }: Omit<AddCartItemRequest, 'quantity'>,
) {
  const design = await transaction
    .selectFrom('designs')
    .select(['title', 'formatId', 'documentHash'])
    .where('id', '=', designId)
    .where('ownerId', '=', userId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Design ${designId} does not exist`));
  const variant = await transaction
    .selectFrom('productVariants')
    .select(['formatId', 'printAreaMm', 'unitPriceJpy', 'active'])
    .where('id', '=', variantId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Variant ${variantId} does not exist`),
    );
  const render = await requireUpload(transaction, userId, 'printRender', renderPath);
  const { width, height } = getPrintRenderSize(variant.printAreaMm);

  if (!variant.active) {
    throw new ApiError('variant_unavailable', `Variant ${variantId} is not active`);
  }
  if (variant.formatId !== design.formatId) {
    throw new ApiError(
      'variant_format_mismatch',
      `Variant ${variantId} has format ${variant.formatId}, but the design has ${design.formatId}`,
    );
  }
  if (documentHash !== design.documentHash) {
    throw new ApiError('render_outdated', `documentHash is not the hash of design ${designId}`);
  }
  if (render.widthPx !== width || render.heightPx !== height) {
    throw new ApiError(
      'render_size_mismatch',
      `The render is ${render.widthPx}×${render.heightPx} px; the variant needs ${width}×${height} px`,
    );
  }
  if (render.isBlank) {
    throw new ApiError('render_blank', 'Every pixel of the render is transparent');
  }
  return { design, variant };
}
