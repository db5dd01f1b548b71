import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { queryKeys } from '../config/queryKeys';

/**
 * Returns `source` and `onError` for an `Image`. The platform caches images by URL, and a signed
 * `url` changes with every response, so the first URL of `imageId` is kept until it fails to load.
 * If the latest `url` fails too, the query with `sourceQueryKey` is refetched once for a new one.
 */
export const useCachedImage = ({ imageId, url, sourceQueryKey }) => {
  const queryClient = useQueryClient();
  const [failedUrl, setFailedUrl] = useState(null);
  const hasRefetched = useRef(false);
  const { data: cachedUrl } = useQuery({
    queryKey: queryKeys.imageUrl(imageId),
    queryFn: skipToken,
    initialData: url,
  });

  useEffect(() => {
    if (cachedUrl === failedUrl && url !== failedUrl) {
      queryClient.setQueryData(queryKeys.imageUrl(imageId), url);
    }
  }, [cachedUrl, failedUrl, imageId, queryClient, url]);

  const onError = () => {
    setFailedUrl(cachedUrl);
    if (cachedUrl === url && sourceQueryKey && !hasRefetched.current) {
      hasRefetched.current = true;
      queryClient.invalidateQueries({ queryKey: sourceQueryKey });
    }
  };

  return { source: { uri: cachedUrl, cache: 'force-cache' }, onError };
};
