import {
  focusManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../app/contexts/ServicesContext';
import { useToast } from '../app/contexts/ToastContext';
import { queryKeys } from '../config/queryKeys';
import { isOrderCurrent } from '../services/purchaseStore';
import { getErrorMessage } from '../utils/errorMessages';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

/** The server's products, each with the store's `price`, or null if the store does not offer it. */
export const useProducts = () => {
  const { api, billing } = useServices();
  return useQuery({
    queryKey: queryKeys.products,
    queryFn: async () => {
      const [products, storeProducts] = await Promise.all([
        api.credits.listProducts(),
        billing.getProducts(),
      ]);
      return products.map(product => ({
        ...product,
        price: storeProducts.find(({ id }) => id === product.id)?.price ?? null,
      }));
    },
  });
};

/** The credit history, newest first. `data` holds the transactions of every fetched page. */
export const useTransactions = () => {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.transactions,
    queryFn: ({ pageParam }) => api.credits.listTransactions(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.next,
    select: ({ pages }) => pages.flatMap(page => page.results),
  });
};

export const useBuyProduct = () =>
  useMutation({ mutationFn: useServices().purchases.buyProduct });

export const useRestorePurchases = () =>
  useMutation({ mutationFn: useServices().purchases.restorePurchases });

export const useSyncPurchases = () =>
  useMutation({ mutationFn: useServices().purchases.syncPurchases });

/** The account's product ids that await the store (pending) or the server (uncredited). */
export const useUnfinishedPurchases = () => {
  const { purchases } = useServices();
  const { accountId } = useSession();
  const { receipts, pendingOrders } = useSyncExternalStore(
    purchases.subscribeToRecords,
    purchases.getRecords,
  );
  return {
    pendingProductIds: pendingOrders
      .filter(order => order.accountId === accountId)
      .filter(isOrderCurrent)
      .map(order => order.productId),
    uncreditedProductIds: receipts
      .filter(entry => entry.accountId === accountId)
      .map(entry => entry.purchase.productId),
  };
};

/**
 * Submits outstanding receipts and renewals at sign-in, on reconnection and on every return to
 * the foreground, and shows a toast for a purchase that finishes outside the purchase flow.
 */
export const useBackgroundPurchases = () => {
  const { purchases } = useServices();
  const isOnline = useIsOnline();
  const showToast = useToast();

  useEffect(
    () =>
      purchases.subscribeToOutcomes(({ status, error }) => {
        if (status === 'credited') {
          showToast('Your purchase is confirmed and your credits are in.');
        } else if (status === 'failed') {
          showToast(
            "That purchase wasn't approved. You weren't charged.",
            'info',
          );
        } else if (status === 'rejected') {
          showToast(getErrorMessage(error), 'danger');
        }
      }),
    [purchases, showToast],
  );

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    purchases.syncPurchases();
    return focusManager.subscribe(isFocused => {
      if (isFocused) {
        purchases.syncPurchases();
      }
    });
  }, [isOnline, purchases]);
};
