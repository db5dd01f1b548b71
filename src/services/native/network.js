import NetInfo from '@react-native-community/netinfo';

/** Reports whether the API at `apiUrl` can be reached. */
export const createNetwork = apiUrl => {
  // The default probe calls Google, and configure() drops earlier subscribers.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
  });

  return {
    /** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Both are null while unknown, which counts as online.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
};
