import {
  getReceiptFileName,
  type Order,
  type PlaceOrderRequest,
  type ReceiptQuery,
} from '@surimono/contracts/orders';
import { isTerminalOrderStatus } from '@surimono/contracts/orderTransitions';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import {
  cancelOrder,
  downloadReceipt,
  fetchOrder,
  fetchOrders,
  placeOrder,
  reorderItems,
} from '@/api/orders';
import { isRefusal } from '@/api/RequestError';
import { usePlatform } from '@/contexts/PlatformContext';
import { useCurrentUser, useHttpClient } from '@/contexts/SessionContext';
import { getWorkspacePath } from '@/sync/workspace';
import { refreshCart, storeCart } from './cart';
import { usePagedQuery } from './usePagedQuery';

const ORDER_LIST_KEY = ['orders', 'list'];
const getOrderKey = (orderId: string) => ['orders', 'detail', orderId];

const PAYMENT_POLL_STEP_MS = 250;
const MAX_PAYMENT_POLL_MS = 3000;
const FULFILLMENT_POLL_MS = 10_000;

function getPollInterval(order: Order | undefined, updateCount: number) {
  if (order?.paymentStatus === 'pending' || order?.paymentStatus === 'refund_pending') {
    return Math.min(updateCount * PAYMENT_POLL_STEP_MS, MAX_PAYMENT_POLL_MS);
  }
  return order && !isTerminalOrderStatus(order.status) ? FULFILLMENT_POLL_MS : false;
}

function storeOrder(queryClient: QueryClient, order: Order) {
  void queryClient.cancelQueries({ queryKey: getOrderKey(order.id) });
  queryClient.setQueryData(getOrderKey(order.id), order);
}

export function useOrdersQuery() {
  const http = useHttpClient();
  return usePagedQuery({
    queryKey: ORDER_LIST_KEY,
    fetchPage: page => fetchOrders(http, page),
    staleTime: 0,
  });
}

/** Polls an order while it can change, and keeps the cart and the order list in step with it. */
export function useOrderQuery(orderId: string) {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => fetchOrder(http, orderId),
    refetchInterval: ({ state }) => getPollInterval(state.data, state.dataUpdateCount),
    staleTime: 0,
  });
  const status = query.data?.status;
  useEffect(() => {
    if (status) {
      refreshCart(queryClient);
      void queryClient.invalidateQueries({ queryKey: ORDER_LIST_KEY });
    }
  }, [queryClient, status]);
  return query;
}

/** An identical request has the same idempotency key, so a lost response can be retried safely. */
export function usePlaceOrderMutation() {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  return useMutation({
    mutationFn: (request: PlaceOrderRequest) =>
      placeOrder(http, request, deriveUuid(JSON.stringify(request), userId)),
    retry: (failureCount, error) => failureCount === 0 && !isRefusal(error),
    onSuccess: order => storeOrder(queryClient, order),
    onError: error => isRefusal(error) && refreshCart(queryClient),
  });
}

export function useCancelOrderMutation(orderId: string) {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelOrder(http, orderId),
    onSuccess: order => storeOrder(queryClient, order),
    onError: () => void queryClient.invalidateQueries({ queryKey: getOrderKey(orderId) }),
  });
}

export function useReorderMutation(orderId: string) {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(() => createUuid());
  return useMutation({
    mutationFn: () => reorderItems(http, orderId, idempotencyKey),
    onSuccess: cart => storeCart(queryClient, cart),
  });
}

/** Downloads the order's receipt and opens the share sheet with it. */
export function useShareReceiptMutation(order: Order) {
  const http = useHttpClient();
  const { shareFile } = usePlatform();
  const filePath = `${getWorkspacePath(useCurrentUser().id)}/exports/${getReceiptFileName(order)}`;
  return useMutation({
    async mutationFn(query: ReceiptQuery) {
      await downloadReceipt(http, order.id, query, filePath);
      await shareFile(filePath, 'application/pdf');
    },
  });
}
