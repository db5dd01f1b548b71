import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../app/contexts/ServicesContext';

/** The story being prepared. `draft` is null until it has been read from storage. */
export const useStoryDraft = () => {
  const { storyDraft } = useServices();
  const draft = useSyncExternalStore(storyDraft.subscribe, storyDraft.getDraft);

  useEffect(() => {
    storyDraft.load();
  }, [storyDraft]);

  return { draft, updateDraft: storyDraft.update };
};
