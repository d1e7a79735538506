import type { ChangeOrderStatusRequest, Shipment } from '@surimono/contracts/orders';
import {
  bulkResultSchema,
  type BulkStatusRequest,
  dailySalesSchema,
  overviewSchema,
  staffOrderListSchema,
  staffOrderPageSchema,
  type StaffOrderQuery,
  staffOrderSchema,
} from '@surimono/contracts/staff/orders';
import { useMutation, useQuery } from '@tanstack/react-query';
import { requestJson, sendRequest } from '../api/httpClient';
import { REFRESH_INTERVAL_MS } from './queryClient';

export function useOverviewQuery() {
  return useQuery({
    queryKey: ['overview'],
    queryFn: () => requestJson('GET', '/staff/overview', overviewSchema),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useSalesQuery() {
  return useQuery({
    queryKey: ['sales'],
    queryFn: () => requestJson('GET', '/staff/sales', dailySalesSchema),
  });
}

export function useOrdersQuery(query: Partial<StaffOrderQuery>) {
  return useQuery({
    queryKey: ['orders', query],
    queryFn: ({ signal }) =>
      requestJson('GET', '/staff/orders', staffOrderPageSchema, { query, signal }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useOrderQuery(orderId: string) {
  return useQuery({
    queryKey: ['order', orderId],
    queryFn: () =>
      requestJson('GET', `/staff/orders/${encodeURIComponent(orderId)}`, staffOrderSchema),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useSelectedOrdersQuery(orderIds: string[]) {
  return useQuery({
    queryKey: ['selectedOrders', orderIds],
    queryFn: () =>
      requestJson('POST', '/staff/orders/lookup', staffOrderListSchema, { body: { orderIds } }),
  });
}

export function useChangeOrderStatus(orderId: string) {
  return useMutation({
    mutationFn: (body: ChangeOrderStatusRequest) =>
      sendRequest('POST', `/staff/orders/${orderId}/status`, { body }),
  });
}

export function useCorrectShipment(orderId: string) {
  return useMutation({
    mutationFn: (body: Shipment) =>
      sendRequest('PUT', `/staff/orders/${orderId}/shipment`, { body }),
  });
}

export function useChangeOrderStatuses() {
  return useMutation({
    mutationFn: (body: BulkStatusRequest) =>
      requestJson('POST', '/staff/orders/status', bulkResultSchema, { body }),
  });
}
