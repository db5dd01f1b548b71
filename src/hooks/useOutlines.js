import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../app/contexts/ServicesContext';
import { queryKeys } from '../config/queryKeys';
import { buildBookRequest } from '../utils/outlines';
import { useRefreshCredits } from './useAccount';
import { useStoreBook } from './useBooks';

/** A mutation that takes `{ideaText, childId, castIds, pageCount}`. */
export const useCreateOutline = () => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request => api.outlines.createOutline(request),
    onError: error => {
      // Another device has deleted a chosen member or changed the hero's age.
      if (error.code === 'not_found' || error.code === 'validation_error') {
        queryClient.invalidateQueries({ queryKey: queryKeys.cast });
      }
    },
  });
};

/** A mutation that takes an outline's `requestId`. */
export const useRegenerateOutline = () => {
  const { api } = useServices();
  return useMutation({
    mutationFn: requestId => api.outlines.regenerateOutline(requestId),
  });
};

/** A mutation that takes an `EditableOutline`. The server makes one book per `requestId`. */
export const useCreateBook = () => {
  const { api } = useServices();
  const storeBook = useStoreBook();
  const refreshCredits = useRefreshCredits();
  return useMutation({
    mutationFn: outline => api.books.createBook(buildBookRequest(outline)),
    onSuccess: storeBook,
    onSettled: () => {
      refreshCredits();
    },
  });
};
