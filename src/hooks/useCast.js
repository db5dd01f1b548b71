import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../app/contexts/ServicesContext';
import { queryKeys } from '../config/queryKeys';
import { ignoreNotFound } from '../services/api/ApiError';
import { createUuid } from '../utils/random';

const PORTRAIT_POLL_INTERVAL_MS = 3000;

const isPortraitPending = member => member.portraitStatus === 'pending';

/** The account's cast members. Polls while a portrait is pending. */
export const useCast = () => {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.cast,
    queryFn: api.cast.listMembers,
    refetchInterval: ({ state }) =>
      state.data?.some(isPortraitPending) ? PORTRAIT_POLL_INTERVAL_MS : false,
  });
};

/** A mutation whose `mutationFn` resolves to a member, which is then stored in the cached cast. */
const useMemberMutation = options => {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess: async member => {
      // A list request that started before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey: queryKeys.cast });
      queryClient.setQueryData(queryKeys.cast, (cast = []) =>
        cast.some(({ id }) => id === member.id)
          ? cast.map(other => (other.id === member.id ? member : other))
          : [...cast, member],
      );
    },
  });
};

/** A mutation that takes a member's fields. However often it runs, it creates one member. */
export const useCreateCastMember = () => {
  const { api } = useServices();
  const [id] = useState(createUuid);
  return useMemberMutation({
    mutationFn: fields => api.cast.createMember({ id, ...fields }),
  });
};

/** A mutation that takes `{castId, changes}`. Calls run in order, so the last change wins. */
export const useUpdateCastMember = () => {
  const { api } = useServices();
  return useMemberMutation({
    mutationFn: ({ castId, changes }) => api.cast.updateMember(castId, changes),
    scope: { id: 'updateCastMember' },
  });
};

/** A mutation that takes `{castId, photo}`, where `photo` comes from the photo picker. */
export const useUploadCastPhoto = () => {
  const { api } = useServices();
  return useMemberMutation({
    mutationFn: ({ castId, photo }) =>
      api.cast.uploadPhoto(castId, photo.uploadPart),
  });
};

/** A mutation that takes a member's id. The member keeps their appearance. */
export const useRemoveCastPhoto = () => {
  const { api } = useServices();
  return useMemberMutation({
    mutationFn: castId => api.cast.removePhoto(castId),
  });
};

/** A mutation that takes the id of a member whose portrait has failed. */
export const useRedrawPortrait = () => {
  const { api } = useServices();
  return useMemberMutation({
    mutationFn: castId => api.cast.redrawPortrait(castId),
  });
};

/** A mutation that takes a member's id. */
export const useDeleteCastMember = () => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: castId => api.cast.deleteMember(castId).catch(ignoreNotFound),
    onSuccess: async (_, castId) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.cast });
      queryClient.setQueryData(queryKeys.cast, cast =>
        cast.filter(({ id }) => id !== castId),
      );
    },
  });
};

/** The cast member with `castId`. After its deletion, its last known state. */
export const useCastMember = castId => {
  const member = useCast().data?.find(({ id }) => id === castId);
  const [lastKnownMember, setLastKnownMember] = useState(member);
  if (member && member !== lastKnownMember) {
    setLastKnownMember(member);
  }
  return member ?? lastKnownMember;
};

/** The swatches for `member`. Their previews follow each new portrait. */
export const useAppearanceOptions = member => {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.appearanceOptions(member.id, member.portraitId),
    queryFn: () => api.cast.listAppearanceOptions(member.id),
    placeholderData: keepPreviousData,
    // The preview URLs expire.
    gcTime: 0,
    meta: { isPersisted: false },
  });
};
