import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useServices } from '../app/contexts/ServicesContext';
import { useToast } from '../app/contexts/ToastContext';
import { queryKeys } from '../config/queryKeys';
import { getErrorMessage } from '../utils/errorMessages';

const MUTATION_KEY = ['narrationSettings'];

export const useVoices = () => {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.voices,
    queryFn: api.account.listVoices,
  });
};

/**
 * The `voiceId` and `narrationSpeed` of `account`, with unsaved changes applied. Changes are saved
 * in order, and one that fails is reverted.
 */
export const useNarrationSettings = account => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();

  const { mutate: changeSettings } = useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: MUTATION_KEY[0] },
    mutationFn: api.account.updateAccount,
    onSuccess: async savedAccount => {
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      queryClient.setQueryData(queryKeys.account, savedAccount);
    },
    onError: error =>
      showToast(`That wasn't saved. ${getErrorMessage(error)}`, 'danger'),
  });
  const unsavedChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables,
  });

  const { voiceId, narrationSpeed } = Object.assign(
    {},
    account,
    ...unsavedChanges,
  );
  return { voiceId, narrationSpeed, changeSettings };
};
