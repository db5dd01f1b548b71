import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../app/contexts/ServicesContext';
import { useToast } from '../app/contexts/ToastContext';
import { queryKeys } from '../config/queryKeys';

export const useAccount = () => {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: api.account.getAccount,
  });
};

/** Returns a function that refetches the balance and the history, for use after either changes. */
export const useRefreshCredits = () => {
  const queryClient = useQueryClient();
  return useCallback(
    () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.account }),
        queryClient.invalidateQueries({ queryKey: queryKeys.transactions }),
      ]),
    [queryClient],
  );
};

/** A mutation that deletes the account, clears the device and returns to Welcome. */
export const useDeleteAccount = () => {
  const { session, purchases } = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: async () => {
      const { accountId } = session.getState();
      await session.deleteAccount();
      await purchases.removeAccountRecords(accountId);
    },
    onSuccess: () => showToast('Your account has been deleted.'),
  });
};
