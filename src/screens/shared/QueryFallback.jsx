import { View } from 'react-native';
import worriedCloudImage from '../../assets/worriedCloud.jpg';
import EmptyState from '../../ui/components/EmptyState';
import { spacing } from '../../ui/stylesheets/theme';
import { getErrorMessage } from '../../utils/errorMessages';

/** Shown in place of a `query` without data: offline, an error with Retry, or the `skeleton`. */
const QueryFallback = ({ query, skeleton }) => {
  const hasFailed = query.isError && !query.isFetching;
  if (!hasFailed && !query.isPaused) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading"
        style={{ gap: spacing.lg }}
      >
        {skeleton}
      </View>
    );
  }
  const isOffline = query.isPaused || query.error.code === 'offline';
  return (
    <EmptyState
      image={worriedCloudImage}
      title={isOffline ? "You're offline" : "We couldn't load this"}
      message={
        isOffline
          ? 'Check your connection and try again.'
          : getErrorMessage(query.error)
      }
      action={{
        label: 'Retry',
        icon: 'refresh',
        onPress: () => query.refetch(),
      }}
    />
  );
};

export default QueryFallback;
