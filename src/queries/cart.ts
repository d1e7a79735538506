import type { Cart } from '@surimono/contracts/cart';
import { calculateLineTotal, calculateTotals } from '@surimono/contracts/pricing';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { fetchCart, removeCartItem, restoreCartItem, updateCartItem } from '@/api/cart';
import type { HttpClient } from '@/api/httpClient';
import { useHttpClient } from '@/contexts/SessionContext';
import { useShowError } from '@/hooks/useShowError';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

const CART_KEY = ['cart'];
const PENDING_ORDER_POLL_MS = 2000;

type CartEdit =
  | { type: 'setQuantity'; itemId: string; quantity: number }
  | { type: 'remove' | 'restore'; itemId: string };

export function useCartQuery() {
  const http = useHttpClient();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: CART_KEY,
    queryFn: ({ signal }) => fetchCart(http, signal),
    refetchInterval: ({ state }) => (state.data?.pendingOrderId ? PENDING_ORDER_POLL_MS : false),
  });
}

/** Caches `cart`, discarding a fetch in flight, whose response may be older. */
export function storeCart(queryClient: QueryClient, cart: Cart): void {
  void queryClient.cancelQueries({ queryKey: CART_KEY });
  queryClient.setQueryData(CART_KEY, cart);
}

/** Fetches the cart again, unless an edit is about to return it. */
export function refreshCart(queryClient: QueryClient): void {
  if (queryClient.isMutating({ mutationKey: CART_KEY }) === 0) {
    void queryClient.invalidateQueries({ queryKey: CART_KEY });
  }
}

function sendCartEdit(http: HttpClient, edit: CartEdit) {
  switch (edit.type) {
    case 'setQuantity':
      return updateCartItem(http, edit.itemId, { quantity: edit.quantity });
    case 'remove':
      return removeCartItem(http, edit.itemId);
    case 'restore':
      return restoreCartItem(http, edit.itemId);
  }
}

/** Returns the cart to display until the server has answered `edit` with its own totals. */
function predictCart(cart: Cart, edit: CartEdit): Cart {
  const items = cart.items
    .filter(item => edit.type !== 'remove' || item.id !== edit.itemId)
    .map(item =>
      edit.type === 'setQuantity' && item.id === edit.itemId
        ? { ...item, quantity: edit.quantity }
        : item,
    )
    .map(item => ({ ...item, lineTotalJpy: calculateLineTotal(item) }));
  const totals = calculateTotals(items.filter(item => item.isAvailable));
  // The server refuses this version, so a predicted cart can never be the one that is ordered.
  return { ...cart, items, ...totals, cartVersion: 'predicted' };
}

/** Edits show at once and are sent one at a time, in order. */
export function useEditCartMutation() {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const showError = useShowError();
  return useMutation({
    mutationKey: CART_KEY,
    scope: { id: 'cart' },
    mutationFn: (edit: CartEdit) => sendCartEdit(http, edit),
    onMutate(edit) {
      const previousCart = queryClient.getQueryData<Cart>(CART_KEY);
      if (previousCart) {
        storeCart(queryClient, predictCart(previousCart, edit));
      }
      return previousCart;
    },
    onSuccess(cart) {
      if (queryClient.isMutating({ mutationKey: CART_KEY }) === 1) {
        storeCart(queryClient, cart);
      }
    },
    onError(error, _edit, previousCart) {
      showError(error);
      queryClient.setQueryData(CART_KEY, previousCart);
      void queryClient.invalidateQueries({ queryKey: CART_KEY });
    },
  });
}
