/** The HTTP status of each commerce error code. */
export const commerceErrorStatuses = {
  address_limit_reached: 422,
  /** `cartVersion` is not the current version of the cart. */
  cart_changed: 409,
  cart_empty: 409,
  cart_full: 422,
  /** Another order of this member is `pending_payment`; `details.orderId` identifies it. */
  checkout_in_progress: 409,
  invalid_transition: 409,
  quantity_limit_exceeded: 422,
  receipt_unavailable: 409,
  render_blank: 422,
  /** The design's `documentHash` differs from the one that the render was made from. */
  render_outdated: 409,
  render_size_mismatch: 422,
  tracking_number_required: 422,
  variant_format_mismatch: 422,
  variant_unavailable: 409,
} as const;
