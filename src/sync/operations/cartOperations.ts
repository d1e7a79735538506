import { idSchema } from '@surimono/contracts/fields';
import { lineItemSchema } from '@surimono/contracts/lineItems';
import { documentSchema } from '@surimono/document';
import { z } from 'zod';
import { addCartItem, updateCartItem } from '@/api/cart';
import { hasErrorCode, RequestError } from '@/api/RequestError';
import { defineOperation, type Operation, type OperationContext } from './defineOperation';

const approvedLineSchema = lineItemSchema
  .pick({ title: true, product: true, variant: true, quantity: true, acknowledgedWarnings: true })
  .extend({
    designId: idSchema,
    /** The document that the render was made from. */
    document: documentSchema,
    /** The local reference of the approved print render. */
    renderRef: z.string(),
    /** The existing line whose render this one replaces; null adds a line. */
    cartItemId: idSchema.nullable(),
  });

export type ApprovedLine = z.infer<typeof approvedLineSchema>;

async function sendApprovedLine(
  {
    designId,
    document,
    renderRef,
    cartItemId,
    variant,
    quantity,
    acknowledgedWarnings,
  }: ApprovedLine,
  { http, uploads, designSync, idempotencyKey }: OperationContext,
) {
  const documentHash = await designSync.findDocumentHash(designId, document);
  if (documentHash === null) {
    throw new RequestError('render_outdated', `design ${designId} was edited after approval`, 409);
  }
  const renderPath = await uploads.resolveStoragePath(renderRef);
  const proof = { documentHash, renderPath, acknowledgedWarnings };
  return cartItemId
    ? updateCartItem(http, cartItemId, proof)
    : addCartItem(http, { ...proof, designId, variantId: variant.id, quantity }, idempotencyKey);
}

/** Resolves to the cart, or to null when the design or the line has been deleted meanwhile. */
export const submitApprovedLine = defineOperation({
  kind: 'submitApprovedLine',
  payloadSchema: approvedLineSchema,
  retainsRefusedEntries: true,
  sendRequest: (line, context) =>
    sendApprovedLine(line, context).catch(error =>
      hasErrorCode(error, 'not_found') ? null : Promise.reject(error),
    ),
});

export const cartOperations: Operation[] = [submitApprovedLine];
