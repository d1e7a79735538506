import { z } from 'zod';

export const ORDER_STATUSES = [
  'pending_payment',
  'paid',
  'in_production',
  'shipped',
  'delivered',
  'cancelled',
  'payment_failed',
] as const;
export const orderStatusSchema = z.enum(ORDER_STATUSES);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

/** `system` is the payment job. */
export const orderActorRoleSchema = z.enum(['member', 'staff', 'system']);
export type OrderActorRole = z.infer<typeof orderActorRoleSchema>;

/** For each status, the statuses that may follow it and the roles that may make each move. */
const ORDER_TRANSITIONS: Record<OrderStatus, Partial<Record<OrderStatus, OrderActorRole[]>>> = {
  pending_payment: { paid: ['system'], payment_failed: ['system'], cancelled: ['member', 'staff'] },
  paid: { in_production: ['staff'], cancelled: ['member', 'staff'] },
  in_production: { shipped: ['staff'] },
  shipped: { delivered: ['staff'] },
  delivered: {},
  cancelled: {},
  payment_failed: {},
};

/** Returns whether `actorRole` may move an order from `currentStatus` to `nextStatus`. */
export function canTransitionOrder(
  currentStatus: OrderStatus,
  nextStatus: OrderStatus,
  actorRole: OrderActorRole,
): boolean {
  return ORDER_TRANSITIONS[currentStatus][nextStatus]?.includes(actorRole) ?? false;
}

/** Returns whether no status can follow `status`. */
export function isTerminalOrderStatus(status: OrderStatus): boolean {
  return Object.keys(ORDER_TRANSITIONS[status]).length === 0;
}
