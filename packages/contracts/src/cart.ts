import { z } from 'zod';
import { idSchema, storagePathSchema } from './fields';
import { acknowledgedWarningsSchema, lineItemSchema } from './lineItems';
import { quantitySchema, totalsSchema } from './pricing';

export const MAX_CART_LINE_COUNT = 100;

const documentHashSchema = z.string().min(1).max(200);

export const cartItemSchema = lineItemSchema.extend({
  userId: idSchema,
  renderPath: z.string(),
  /** Null on a reordered line, whose render does not follow the design. */
  documentHash: z.string().nullable(),
  /** False once the variant is withdrawn or has another print area. */
  isAvailable: z.boolean(),
  /** The design was edited after this render was approved. */
  isRenderOutdated: z.boolean(),
  /** The price when the member last changed the line, if the current price differs. */
  previousUnitPriceJpy: z.int().nullable(),
});

/** Totals and `arrivalDate` leave out unavailable lines. */
export const cartSchema = totalsSchema.extend({
  items: z.array(cartItemSchema),
  cartVersion: z.string(),
  arrivalDate: z.iso.date().nullable(),
  /** The member's order that is awaiting its charge. Its lines stay in the cart until it is paid. */
  pendingOrderId: idSchema.nullable(),
});

/** `POST /cart/items`. A line with the same design and variant receives the quantity and render. */
export const addCartItemRequestSchema = z.object({
  designId: idSchema,
  documentHash: documentHashSchema,
  variantId: idSchema,
  quantity: quantitySchema,
  renderPath: storagePathSchema,
  acknowledgedWarnings: acknowledgedWarningsSchema.optional(),
});

/** `PATCH /cart/items/:id` */
export const updateCartItemRequestSchema = addCartItemRequestSchema
  .omit({ designId: true, variantId: true })
  .partial()
  .refine(({ renderPath, documentHash }) => Boolean(renderPath) === Boolean(documentHash), {
    path: ['documentHash'],
    message: 'renderPath and documentHash must be sent together',
  });

export type CartItem = z.infer<typeof cartItemSchema>;
export type Cart = z.infer<typeof cartSchema>;
export type AddCartItemRequest = z.infer<typeof addCartItemRequestSchema>;
export type UpdateCartItemRequest = z.infer<typeof updateCartItemRequestSchema>;

/** Returns whether the server would accept an order for `cart`. */
export function isCartOrderable({ items, pendingOrderId }: Cart): boolean {
  return (
    pendingOrderId === null &&
    items.length > 0 &&
    items.every(item => item.isAvailable && !item.isRenderOutdated)
  );
}
