import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../app/contexts/ServicesContext';
import { queryKeys } from '../config/queryKeys';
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

/** Returns a function that adds a member to the cached cast, or replaces it there. */
export const useStoreCastMember = () => {
  const queryClient = useQueryClient();
  return async member => {
    // A list request that started before the change would overwrite it.
    await queryClient.cancelQueries({ queryKey: queryKeys.cast });
    queryClient.setQueryData(queryKeys.cast, (cast = []) =>
      cast.some(({ id }) => id === member.id)
        ? cast.map(other => (other.id === member.id ? member : other))
        : [...cast, member],
    );
  };
};

/** A mutation that takes a member's fields. However often it runs, it creates one member. */
export const useCreateCastMember = () => {
  const { api } = useServices();
  const storeCastMember = useStoreCastMember();
  const [id] = useState(createUuid);
  return useMutation({
    mutationFn: async fields => {
      const member = await api.cast.createMember({ id, ...fields });
      // After a lost response the server returns the first attempt's member, without later edits.
      const isOutdated = Object.entries(fields).some(
        ([fieldName, value]) => member[fieldName] !== value,
      );
      return isOutdated ? api.cast.updateMember(id, fields) : member;
    },
    onSuccess: storeCastMember,
  });
};

/** A mutation that takes `{castId, photo}`, where `photo` comes from the photo picker. */
export const useUploadCastPhoto = () => {
  const { api } = useServices();
  const storeCastMember = useStoreCastMember();
  return useMutation({
    mutationFn: ({ castId, photo }) =>
      api.cast.uploadPhoto(castId, photo.uploadPart),
    onSuccess: storeCastMember,
  });
};
